import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Invoice from './Invoice';
import ActionButton from '../../../components/ActionButton';
import { BUYER_FORM } from './buyerForm';

/** Holds the form, so that closing the dialog loses nothing that was typed. */
const InvoiceAction = ({ saleId, syncState }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useForm(BUYER_FORM);
  return (
    <>
      <ActionButton
        className="grow"
        variant="secondary"
        icon="description"
        label={t('invoices.kinds.invoice')}
        onPress={() => setOpen(true)}
      />
      {open && <Invoice saleId={saleId} syncState={syncState} form={form} onClose={() => setOpen(false)} />}
    </>
  );
};

export default InvoiceAction;
