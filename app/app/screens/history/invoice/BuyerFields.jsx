import { useTranslation } from 'react-i18next';
import FormField from '../../../components/FormField';
import { BUYER_INPUTS } from './buyerForm';

// Enter never issues: an invoice can't be taken back, and a reader ends each scan with it.
const BuyerFields = ({ form }) => {
  const { t } = useTranslation();
  return BUYER_INPUTS.map((input, place) => {
    const next = BUYER_INPUTS[place + 1];
    return (
      <FormField
        key={input.name}
        {...input}
        control={form.control}
        label={t(`invoices.buyer.${input.name}`)}
        enterKeyHint={next ? 'next' : 'done'}
        onSubmitEditing={() => next && form.setFocus(next.name)}
      />
    );
  });
};

export default BuyerFields;
