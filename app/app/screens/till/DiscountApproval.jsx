import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Approval from '../../modals/Approval';

const DiscountApproval = ({ subject, onApproved, onCancel }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const message = t('till.discount.approve', {
    amount: format.money(subject.amount),
    percent: format.percent(subject.percent),
  });
  return <Approval subject={subject} message={message} onApproved={onApproved} onCancel={onCancel} />;
};

export default DiscountApproval;
