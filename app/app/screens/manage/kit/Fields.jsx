import { Fragment } from 'react';
import { useController, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { Pressable, Text, View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import Chips from '../../../components/Chips';
import ChoiceField from '../../../components/ChoiceField';
import DateField from '../../../components/DateField';
import FigureRow from '../../../components/FigureRow';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Section from '../../../components/Section';
import TextField from '../../../components/TextField';
import { shownAmong, spell, toForm } from './fieldKinds';

const MOST_CHIPS = 6;
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const TEXT_INPUTS = {
  text: {},
  secret: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' },
  decimal: { inputMode: 'decimal' },
  whole: { inputMode: 'numeric' },
  lines: { ...VERBATIM, multiline: true },
};

const Labelled = ({ label, hint, error, children }) => (
  <View className="gap-1">
    {label ? <Text className="text-sm font-semibold text-ink">{label}</Text> : null}
    {children}
    {error ? (
      <Text role="alert" className="text-sm text-bad">
        {error}
      </Text>
    ) : null}
    {hint && !error ? <Text className="text-sm text-muted">{hint}</Text> : null}
  </View>
);

const Tick = ({ label, value, onChange }) => (
  <Pressable
    role="checkbox"
    aria-checked={value}
    aria-label={label}
    onPress={() => onChange(!value)}
    className="min-h-12 flex-row items-center gap-3 rounded active:bg-line"
  >
    <Icon name={value ? 'check-box' : 'check-box-outline-blank'} tone={value ? 'brand' : 'muted'} />
    <Text className="flex-1 text-base text-ink">{label}</Text>
  </Pressable>
);

const Choice = ({ field: { options }, ...input }) =>
  options.length > MOST_CHIPS ? (
    <ChoiceField options={options} {...input} />
  ) : (
    <Chips options={options} {...input} />
  );

const Day = ({ field, words, ...input }) => (
  <View className="flex-row items-center gap-1">
    <DateField className="flex-1" {...input} />
    {input.value && !field.required ? (
      <IconButton
        icon="close"
        tone="muted"
        label={words.t('manage.clear', { label: input.label })}
        onPress={() => input.onChange('')}
      />
    ) : null}
  </View>
);

const PICKERS = {
  switch: Tick,
  choice: Choice,
  choices: ({ field, ...input }) => <Chips multiple options={field.options} {...input} />,
  day: Day,
};

const OneField = ({ control, name, field, words }) => {
  const { field: bound, fieldState } = useController({ control, name });
  const { kind = 'text' } = field;
  const label = words.labelOf(field);
  const notes = {
    hint: words.hintOf(field),
    error: fieldState.error && words.problemOf(field, fieldState.error),
  };

  if (kind in TEXT_INPUTS && !field.Input) {
    return (
      <TextField
        ref={bound.ref}
        label={label}
        value={bound.value}
        onChangeText={bound.onChange}
        onBlur={bound.onBlur}
        autoComplete="off"
        {...notes}
        {...TEXT_INPUTS[kind]}
        {...field.input}
      />
    );
  }
  const Picker = field.Input ?? PICKERS[kind];
  return (
    <Labelled label={kind !== 'switch' && label} {...notes}>
      <Picker label={label} value={bound.value} onChange={bound.onChange} field={field} words={words} />
    </Labelled>
  );
};

const Rows = ({ control, name, field, words }) => {
  const { fields: rows, append, remove } = useFieldArray({ control, name, keyName: 'rowKey' });
  const failure = useFormState({ control, name }).errors[name];
  const own = failure?.root ?? (failure?.type && failure);
  const label = words.labelOf(field);
  return (
    <Labelled label={label} hint={words.hintOf(field)} error={own && words.problemOf(field, own)}>
      {rows.map(({ rowKey }, index) => (
        <View key={rowKey} role="group" aria-label={`${label} ${index + 1}`} className="mb-2 flex-row gap-1">
          <View className="flex-1 gap-3 border-l-2 border-line pl-3">
            <Fields control={control} fields={field.fields} words={words} prefix={`${name}.${index}.`} />
          </View>
          <IconButton
            icon="delete"
            tone="muted"
            label={words.t('manage.removeRow', { label, number: index + 1 })}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <ActionButton
        variant="secondary"
        icon="add"
        className="self-start"
        label={words.t(words.at('add', field.name))}
        onPress={() => append(toForm(field.fields, field.blank ?? {}, words))}
      />
    </Labelled>
  );
};

const ReadOnly = ({ field, value, words }) => {
  const text = spell(field, value, words);
  return text ? <FigureRow label={words.labelOf(field)} value={text} /> : null;
};

/** The inputs of a form's `fields`. One that is read-only shows its value in `record`. */
const Fields = ({ control, fields, words, record = {}, prefix = '' }) => {
  const values = useWatch({ control });
  return shownAmong(fields, values).map((field) => {
    const Input = field.kind === 'rows' ? Rows : OneField;
    return (
      <Fragment key={field.name}>
        {field.section && <Section className="pt-2" title={words.t(words.at('sections', field.section))} />}
        {field.readOnly ? (
          <ReadOnly field={field} value={record[field.name]} words={words} />
        ) : (
          <Input control={control} name={prefix + field.name} field={field} words={words} />
        )}
      </Fragment>
    );
  });
};

export default Fields;
