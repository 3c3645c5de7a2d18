import FigureRow from '../../components/FigureRow';
import { useFieldText } from '../../hooks/useFieldText';

/** What a change replaced. A form's words lie under the plural of what it edits, but for accounts. */
const OldValues = ({ entry: { entityType, details } }) => {
  const { labelOf, textOf } = useFieldText(entityType === 'user' ? 'staff' : `${entityType}s`);
  if (!details?.before || typeof details.before !== 'object') return null;
  const after = details.after ?? details;
  return Object.entries(details.before).map(([field, value]) => (
    <FigureRow
      key={field}
      testID="old-value"
      label={labelOf(field)}
      value={`${textOf(field, value)} → ${textOf(field, after[field])}`}
    />
  ));
};

export default OldValues;
