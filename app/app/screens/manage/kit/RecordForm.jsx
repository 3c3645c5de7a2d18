import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, Text, View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import Notice from '../../../components/Notice';
import { toast } from '../../../components/toast';
import { useSync } from '../../../hooks/useData';
import { spell } from './fieldKinds';
import Fields from './Fields';
import OwnedNotice from './OwnedNotice';
import { PanesContext } from './panes';
import { MANAGED } from './useManaged';
import { useRecordForm } from './useRecordForm';
import { useWords } from './useWords';

/** Why the form was not saved. */
export const Trouble = ({ form: { trouble, stored }, words }) => {
  const { t } = words;
  if (!trouble) return null;
  if (!trouble.changed) return <Notice tone="bad" message={trouble.text ?? t('manage.checkFields')} />;
  const facts = trouble.changed.map((field) =>
    t('activity.fact', {
      label: words.labelOf(field),
      value: spell(field, stored[field.name], words) || t('manage.none'),
    }),
  );
  return (
    <Notice
      tone="warn"
      title={t('manage.conflict.title')}
      message={[...facts, t('manage.conflict.advice')].join('\n')}
    />
  );
};

const WithValues = ({ control, render }) => render(useWatch({ control }));

/**
 * Edits `record` through its `fields` (see `fieldKinds.js`), whose locale keys lie under `words`.
 *
 * `onSave({ values, changes, version })` calls the server, and gives the saved record with its new `version`. `values`
 * has every shown field, and `changes` those that were edited. A refusal shows beside the field that it names.
 * `ownedBy`, an ERP's name, makes `ownedFields` read-only, or else all. `children` follow the fields, and may be a
 * function of the values as typed. `warning(values)` stays in view above the button.
 */
const RecordForm = ({ title, words: prefix, record, ownedBy, ownedFields, onSave, saveLabel, ...given }) => {
  const words = useWords(prefix);
  const { t } = words;
  const client = useQueryClient();
  const online = useSync((sync) => sync.online);
  const { setDirty, showSaved } = useContext(PanesContext);
  const isOwned = ({ name }) => Boolean(ownedBy) && (ownedFields?.includes(name) ?? true);
  const fields = given.fields.map((field) => (isOwned(field) ? { ...field, readOnly: true } : field));

  const onSaved = (saved) => {
    toast(t('manage.saved'));
    showSaved(saved);
    client.invalidateQueries({ queryKey: [MANAGED] });
  };
  const form = useRecordForm({ fields, record, words, onSave, onSaved });
  const { control, isDirty } = form;

  useEffect(() => {
    setDirty(isDirty);
    return () => setDirty(false);
  }, [setDirty, isDirty]);

  return (
    <View className="flex-1">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerClassName="w-full max-w-column gap-3 self-center p-4"
      >
        {title ? (
          <Text role="heading" aria-level={2} className="text-xl font-bold text-ink">
            {title}
          </Text>
        ) : null}
        {ownedBy && (
          <OwnedNotice ownedBy={ownedBy} labels={ownedFields && fields.filter(isOwned).map(words.labelOf)} />
        )}
        <Fields control={control} fields={fields} words={words} record={form.stored} />
        {typeof given.children === 'function' ? (
          <WithValues control={control} render={given.children} />
        ) : (
          given.children
        )}
      </ScrollView>
      {fields.some(({ readOnly }) => !readOnly) && (
        <View className="gap-2 border-t border-line px-4 py-3">
          {given.warning && <WithValues control={control} render={given.warning} />}
          {online ? (
            <Trouble form={form} words={words} />
          ) : (
            <Notice tone="warn" message={t('manage.savingNeedsNetwork')} />
          )}
          <ActionButton
            label={saveLabel ?? t('common.save')}
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
          />
        </View>
      )}
    </View>
  );
};

export default RecordForm;
