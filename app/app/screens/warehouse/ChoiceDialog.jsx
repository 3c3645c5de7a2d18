import { useAction } from '../../hooks/useAction';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';

/** A question with several answers, none of which is the default. `choices` are `{ value, label }`. */
const ChoiceDialog = ({ title, choices, closeLabel, onChoose, onClose, children }) => {
  const choose = useAction(onChoose);
  const footer = (
    <>
      {choices.map(({ value, label }) => (
        <ActionButton
          key={label}
          variant="secondary"
          label={label}
          disabled={choose.busy}
          onPress={() => choose.run(value)}
        />
      ))}
      <ActionButton variant="quiet" label={closeLabel} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      {children}
    </Dialog>
  );
};

export default ChoiceDialog;
