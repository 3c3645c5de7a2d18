import { joiResolver } from '@hookform/resolvers/joi';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { canonical } from '../../../../../rules/index.js';
import { useAction } from '../../../hooks/useAction';
import { schemaOf, shownAmong, toForm } from './fieldKinds';

const resolver = (values, { fields }, options) =>
  joiResolver(schemaOf(fields, values))(values, undefined, options);

const namesThatDiffer = (a, b) => Object.keys(a).filter((name) => canonical(a[name]) !== canonical(b[name]));

const pick = (values, names) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name)));

/** The name of the input that a refusal's field, such as `barcodes.2` or `packs.0.qty`, is about. */
const inputOf = (fields, path = '') => {
  const [name, index, inner] = path.split('.');
  const field = fields.find((each) => each.name === name && !each.readOnly);
  return field?.fields?.some((each) => each.name === inner) ? `${name}.${index}.${inner}` : field?.name;
};

/** The state of a `RecordForm`: what is typed, the stored record that it started from, and why a save failed. */
export const useRecordForm = ({ fields, record, words, onSave, onSaved }) => {
  const [stored, setStored] = useState(record);
  const [trouble, setTrouble] = useState(null);
  const form = useForm({ resolver, context: { fields }, defaultValues: toForm(fields, record, words) });
  const typedNames = () => namesThatDiffer(form.getValues(), form.formState.defaultValues);

  const startFrom = (next, typed = {}) => {
    setStored(next);
    form.reset(toForm(fields, next, words));
    form.reset({ ...toForm(fields, next, words), ...typed }, { keepDefaultValues: true });
  };

  // What was typed stays, and the rest takes the other manager's values. Nothing is saved until they have been seen.
  const showConflict = (current) => {
    const theirs = namesThatDiffer(toForm(fields, current, words), toForm(fields, stored, words));
    startFrom(current, pick(form.getValues(), typedNames()));
    setTrouble({ changed: fields.filter(({ name }) => theirs.includes(name)) });
  };

  const showRefusal = (error, text) => {
    if (error.code === 'changed_meanwhile' && error.details.current)
      return showConflict(error.details.current);
    const name = inputOf(shownAmong(fields, form.getValues()), error.details?.field);
    if (!name) return setTrouble({ text });
    const problem =
      error.code === 'invalid' ? { message: 'common.invalid' } : { type: 'refused', message: text };
    form.setError(name, { type: 'server', ...problem }, { shouldFocus: true });
    return setTrouble({ inFields: true });
  };

  const save = useAction(
    async (values) => {
      setTrouble(null);
      const saved = await onSave({ values, changes: pick(values, typedNames()), version: stored.version });
      if (saved) startFrom(saved);
      await onSaved?.(saved);
    },
    { onError: showRefusal },
  );

  return {
    control: form.control,
    stored,
    trouble: trouble?.inFields && Object.keys(form.formState.errors).length === 0 ? null : trouble,
    isDirty: form.formState.isDirty,
    busy: save.busy,
    submit: form.handleSubmit(
      (values) => save.run(values),
      () => setTrouble({ inFields: true }),
    ),
  };
};
