import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from './TextField';

/** A TextField bound to react-hook-form. The schema's messages are locale keys. */
const FormField = ({ control, name, ...rest }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && t([fieldState.error.message, 'common.invalid'])}
      {...rest}
    />
  );
};

export default FormField;
