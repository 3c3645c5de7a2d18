import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { PIN_DIGITS, PIN_PATTERN, Refusal } from '../../../rules/index.js';
import ActionButton from '../components/ActionButton';
import Chips from '../components/Chips';
import Dialog from '../components/Dialog';
import Notice from '../components/Notice';
import NumberPad from '../components/NumberPad';
import PinReadout from '../components/PinReadout';
import { approve, listApprovers } from '../data/approvals/index.js';
import { useAction } from '../hooks/useAction';
import { useData, useSession } from '../hooks/useData';
import { useLargeText } from '../hooks/useLayout';

/** A manager picks their name and signs `subject` with their PIN. `message` tells them what they sign. */
const Approval = ({ subject, message, onApproved, onCancel }) => {
  const { t } = useTranslation();
  const data = useData();
  const largeText = useLargeText();
  // The staff is read here so that a PIN set on another device shows while the dialog is open.
  const { user } = useSession((session) => session);
  const approvers = listApprovers(data);
  const [pickedId, setPickedId] = useState(null);
  const [pin, setPin] = useState('');
  const [problem, setProblem] = useState(null);
  const approver =
    approvers.length === 1 ? approvers[0] : approvers.find(({ id }) => id === (pickedId ?? user?.id));

  const submit = useAction(
    async (entered) => {
      // Too short to be anyone's PIN, so not worth one of the five tries.
      if (!PIN_PATTERN.test(entered)) throw new Refusal('pin_format');
      await onApproved(await approve(data, { approverId: approver.id, pin: entered, subject }));
    },
    {
      onError: (_error, text) => {
        setPin('');
        setProblem(text);
      },
    },
  );

  const handleChange = (typed) => {
    setPin(typed);
    setProblem(null);
  };

  const handlePick = (id) => {
    setPickedId(id);
    handleChange('');
  };

  const keypad = approver && (
    <NumberPad
      digitsOnly
      maxLength={PIN_DIGITS.most}
      value={pin}
      onChange={handleChange}
      onSubmit={submit.run}
    />
  );
  const footer = approver && (
    <ActionButton label={t('approval.approve')} busy={submit.busy} onPress={() => submit.run(pin)} />
  );

  return (
    <Dialog
      title={t('approval.title')}
      onClose={() => submit.busy || onCancel()}
      readout={
        approver && (
          <PinReadout
            label={t('approval.pinOf', { name: approver.displayName })}
            fewest={PIN_DIGITS.fewest}
            length={pin.length}
            problem={problem}
          />
        )
      }
      keypad={keypad}
      footer={footer}
    >
      {message ? (
        <Text className={`text-ink ${largeText ? 'text-sm leading-4' : 'text-base'}`}>{message}</Text>
      ) : null}
      {approvers.length === 0 && (
        <Notice tone="warn" title={t('errors.no_approver')} message={t('approval.setPin')} />
      )}
      {approvers.length > 1 && (
        <Chips
          label={t('approval.who')}
          options={approvers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={approver?.id}
          onChange={handlePick}
        />
      )}
      {approvers.length > 1 && !approver && <Text className="text-sm text-muted">{t('approval.who')}</Text>}
    </Dialog>
  );
};

export default Approval;
