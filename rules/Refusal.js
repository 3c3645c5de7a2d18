/**
 * A "no" that a person can act on. The code is stable and the app translates it (`errors.<code>`);
 * `details` fill in that sentence, and `details.field` names the field at fault.
 */
export class Refusal extends Error {
  constructor(code, message = code, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}
