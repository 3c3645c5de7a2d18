import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Decimal, parseTyped } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import Notice from '../../../components/Notice';
import TextField from '../../../components/TextField';
import { fieldName } from './fieldName';

const RATE_PLACES = 4;

const TaxRate = ({ onAnswer }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isWrong, setWrong] = useState(false);

  const handleSubmit = () => {
    const taxRate = parseTyped(text.replace('%', ''), RATE_PLACES);
    const isRate = taxRate && new Decimal(taxRate).lt(100);
    setWrong(!isRate);
    if (isRate) onAnswer({ taxRate });
  };

  return (
    <>
      <TextField
        label={t('products.fields.taxRate')}
        inputMode="decimal"
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        error={isWrong && t('products.wrong.taxRate')}
      />
      <ActionButton label={t('imports.useRate')} onPress={handleSubmit} />
    </>
  );
};

/** For each kind of question, its answers as `[label, choose]`. */
const answersTo = ({ ask, field, choices }, { preview, answer, assign }, t) => {
  const columns = preview.columns.filter((column) => column.field === field);
  const among = (values, labelOf) => values.map((value) => [labelOf(value), () => answer({ [ask]: value })]);
  switch (ask) {
    case 'encoding':
      return among(choices, (value) => t(`imports.encodings.${value}`));
    case 'sheet':
      return among(choices, String);
    case 'decimal':
      return among(['point', 'comma'], (value) => t(`imports.marks.${value}`));
    case 'ownBarcodes':
      return [
        [t('imports.ownBarcodes'), () => answer({ ownBarcodes: true })],
        [t('imports.misreadBarcodes'), () => answer({ ownBarcodes: false })],
      ];
    case 'rivals':
      return columns.map(({ number, heading, samples }) => [
        `${heading} (${samples[0]})`,
        () => assign(number, field),
      ]);
    case 'rates':
      return [
        [t('imports.areRates'), () => assign(columns[0].number, field)],
        [t('imports.areNotRates'), () => assign(columns[0].number, null)],
      ];
    default:
      return [];
  }
};

/** The one thing that the import needs to know next. */
const Question = ({ upload }) => {
  const { t } = useTranslation();
  const { question, columns } = upload.preview;
  const { ask, field, sample, line, value } = question;
  const lacksRate = ask === 'missing' && field === 'taxRate';
  const about = {
    sample,
    line,
    value,
    name: field && fieldName(t, field),
    heading: columns.find((column) => column.field === field)?.heading,
  };
  return (
    <View testID="question" className="gap-3">
      <Notice tone="warn" title={t(`imports.questions.${lacksRate ? 'taxRate' : ask}`, about)} />
      {lacksRate && <TaxRate onAnswer={upload.answer} />}
      {answersTo(question, upload, t).map(([label, choose], index) => (
        <ActionButton key={index} variant="secondary" label={label} disabled={upload.busy} onPress={choose} />
      ))}
    </View>
  );
};

export default Question;
