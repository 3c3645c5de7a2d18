import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import DocumentBlock, { leastHeightOf } from './DocumentBlock';

const GAP = 2;

// The least that the blocks will take, so that the buttons under them stay where they first showed.
const roomFor = (blocks) => ({
  height: blocks.reduce((sum, block) => sum + leastHeightOf(block) + GAP, -GAP),
});

/**
 * A receipt, a slip or a report, as it will come out on paper. Its dialog shows first, with the change to give,
 * and the blocks follow in a render that a scan may interrupt.
 */
const DocumentView = ({ document }) => {
  const isDrawn = useDeferredValue(true, false);
  return (
    <View role="group" aria-label={document.title} className="rounded border border-line bg-surface p-3">
      {isDrawn ? (
        <View style={{ gap: GAP }}>
          {document.blocks.map((block, index) => (
            <DocumentBlock key={index} block={block} />
          ))}
        </View>
      ) : (
        <View style={roomFor(document.blocks)} />
      )}
    </View>
  );
};

export default memo(DocumentView);
