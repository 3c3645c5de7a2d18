import { Type } from '@sinclair/typebox';
import { LIMITS } from '../limits.js';
import { COUNT_KINDS } from '../warehouse/counting.js';
import { OPERATION_KINDS } from '../warehouse/operations.js';
import { PICK_ORDER_TYPES } from '../warehouse/picking.js';
import { REJECTION_REASONS } from '../warehouse/receiving.js';
import { Code, Day, Id, Instant, maybe, Name, oneOf, Reason, Signed, text, Unsigned } from './common.js';

const lines = (fields) => Type.Array(Type.Object(fields), { minItems: 1, maxItems: LIMITS.linesPerDocument });

const LOT = { lot: maybe(Code), expiry: maybe(Day) };
const Lots = maybe(Type.Array(Type.Object({ ...LOT, qty: Unsigned }), { maxItems: LIMITS.lotsPerDocument }));

/** A delivery as the ERP or a file announces it. */
export const ExpectedDelivery = Type.Object({
  id: Id,
  supplierName: Name,
  noteRef: text(LIMITS.codeLength, 1),
  sscc: maybe(
    Type.Array(Type.String({ pattern: '^\\d{18}$', description: 'an SSCC of 18 digits' }), {
      maxItems: LIMITS.linesPerDocument,
    }),
  ),
  expectedOn: maybe(Day),
  lines: lines({ productId: Id, orderedQty: Unsigned }),
});

/** An order to pick as the ERP or a file announces it. A missing location is the one that holds most. */
export const PickOrder = Type.Object({
  id: Id,
  type: oneOf(PICK_ORDER_TYPES),
  reference: maybe(Code),
  customerName: maybe(Name),
  destinationLocationId: maybe(Id),
  lines: lines({ productId: Id, locationId: maybe(Id), requestedQty: Unsigned }),
});

// `id` names this validation, which tells a second device's from the same one sent again.
const ValidatedDelivery = Type.Object({
  id: Id,
  deliveryId: Id,
  storeId: Id,
  noteRef: maybe(Code),
  validatedBy: Id,
  validatedAt: Instant,
  lines: lines({
    productId: Id,
    orderedQty: Unsigned,
    scannedQty: Unsigned,
    acceptedQty: Unsigned,
    rejectedQty: Unsigned,
    reason: maybe(oneOf(REJECTION_REASONS)),
    photoId: maybe(Id),
    lots: Lots,
  }),
});

// An item of its own, so that a slow upload never holds back the stock.
const DeliveryPhoto = Type.Object({
  id: Id,
  deliveryId: Id,
  storeId: Id,
  productId: Id,
  jpegBase64: Type.String({
    maxLength: Math.ceil(LIMITS.photoBytes / 3) * 4,
    pattern: '^/9j/[A-Za-z0-9+/]*={0,2}$',
    description: `a JPEG picture of ${LIMITS.photoBytes} bytes at most, in base64`,
  }),
});

const Revision = Type.Integer({ minimum: 0, maximum: 2 ** 31 - 1 });

const Take = Type.Object({
  line: Type.Integer({ minimum: 0, maximum: LIMITS.linesPerDocument - 1 }),
  qty: Unsigned,
  at: Instant,
});

// `revision` counts the picks that the order already held; `pickedQty` is this round's alone.
// A count made before Confirm has seen what left before it. So a line's goods left at `pickedAt`, its last scan, apart
// from its `earlierTakes`, which name it by its place in `lines`.
const Pick = Type.Object({
  id: Id,
  orderId: Id,
  storeId: Id,
  reference: maybe(Code),
  revision: Revision,
  pickedBy: Id,
  confirmedAt: Instant,
  lines: lines({ productId: Id, locationId: Id, pickedQty: Unsigned, pickedAt: maybe(Instant), lots: Lots }),
  earlierTakes: maybe(Type.Array(Take, { maxItems: LIMITS.linesPerDocument })),
});

const Begun = oneOf(['started', 'abandoned']);

// Tells the store that a delivery, or a round of an order, is in progress on this device. Finishing it ends that too.
const Progress = Type.Object({ documentId: Id, storeId: Id, revision: Revision, status: Begun });

// Tells the store's tills that a full count is in progress. Submitting the count ends it too.
const FullCount = Type.Object({ id: Id, storeId: Id, status: Begun, at: Instant });

// `expectedQty` is what the device believed; the server works out its own from `countedAt`, the line's first
// scan or when its figure was typed.
const Count = Type.Object({
  id: Id,
  storeId: Id,
  kind: oneOf(COUNT_KINDS),
  scanMode: Type.Boolean(),
  scope: Type.Array(Id, { maxItems: LIMITS.linesPerDocument }),
  countedBy: Id,
  submittedAt: Instant,
  lines: lines({
    productId: Id,
    locationId: Id,
    expectedQty: maybe(Signed),
    countedQty: Unsigned,
    countedAt: Instant,
    lastScannedAt: maybe(Instant),
  }),
});

// A missing location is the store's usual one.
const StockOperation = Type.Object({
  id: Id,
  storeId: Id,
  kind: oneOf(OPERATION_KINDS),
  madeBy: Id,
  madeAt: Instant,
  reason: maybe(Reason),
  toStoreId: maybe(Id),
  lines: lines({ productId: Id, qty: Unsigned, fromLocationId: maybe(Id), toLocationId: maybe(Id), ...LOT }),
});

// Goods that were off their shelf for a while, unknown to the books. A count made meanwhile is in doubt.
const GoodsInHand = Type.Object({
  storeId: Id,
  until: Instant,
  lines: lines({ productId: Id, locationId: Id, since: Instant }),
});

/** Outbox payload schemas by entity type. The entity of a `delivery` or a `pick` is its delivery or order. */
export const payloads = {
  delivery: ValidatedDelivery,
  deliveryPhoto: DeliveryPhoto,
  deliveryProgress: Progress,
  pick: Pick,
  pickProgress: Progress,
  fullCount: FullCount,
  count: Count,
  stockOperation: StockOperation,
  goodsInHand: GoodsInHand,
};
