export default {
  cashiers: {
    change: 'Change cashier',
    codeOf: '{{name}}’s code',
    other: 'Someone else',
    otherHint: 'Sign in with a password',
    set: {
      title: 'Choose my code',
      again: 'Change my code',
      about: 'Your code brings you back to this till, until you sign out. It works on no other device.',
      code: 'Code of 4 digits',
      save: 'Save the code',
      done: 'Code saved',
    },
  },
  errors: {
    code_format: 'A code has 4 digits.',
    code_spent: 'This code no longer works. Sign in with your password.',
    code_weak: 'That code is too easy to guess. Avoid runs and repeats.',
    code_wrong_one: 'Wrong code. {{count}} try left.',
    code_wrong_other: 'Wrong code. {{count}} tries left.',
  },
  audit: {
    session_code_failed: 'Wrong cashier code',
    session_code_set: 'Cashier code chosen',
    session_stepped_aside: 'Left the till to someone else',
    session_took_over: 'Took the till with a code',
  },
};
