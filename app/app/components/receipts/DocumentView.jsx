import { View } from 'react-native';
import DocumentBlock from './DocumentBlock';

/** A receipt, a slip or a report, as it will come out on paper. */
const DocumentView = ({ document }) => (
  <View
    role="group"
    aria-label={document.title}
    className="gap-0.5 rounded border border-line bg-surface p-3"
  >
    {document.blocks.map((block, index) => (
      <DocumentBlock key={index} block={block} />
    ))}
  </View>
);

export default DocumentView;
