import {fieldOverrides, indexes} from '../../firestore.indexes.json';
import {listQueryIndexes} from '../queryIndexes';

const queryIndexes = listQueryIndexes();

test('an equality filter with a sort needs a composite index', () => {
  expect(queryIndexes).toContainEqual({
    queryName: 'queryActivity',
    index: {
      collectionGroup: 'activity',
      queryScope: 'COLLECTION',
      fields: [
        {fieldPath: 'refType', order: 'ASCENDING'},
        {fieldPath: 'createdAt', order: 'DESCENDING'},
      ],
    },
  });
});

test('firestore.indexes.json has the composite index of every query', () => {
  const declaredIndexes = indexes.map(index => JSON.stringify(index));

  const missingIndexes = queryIndexes.filter(
    ({index}) => index.fields.length > 1 && !declaredIndexes.includes(JSON.stringify(index)),
  );

  expect(missingIndexes).toEqual([]);
});

test('no query relies on a single-field index that is exempted', () => {
  const exemptedFields = fieldOverrides.map(
    override => `${override.collectionGroup}.${override.fieldPath}`,
  );

  const brokenQueries = queryIndexes.filter(
    ({index: {collectionGroup, fields}}) =>
      fields.length === 1 && exemptedFields.includes(`${collectionGroup}.${fields[0].fieldPath}`),
  );

  expect(brokenQueries).toEqual([]);
});

test.each(['signInCodes', 'rateLimits', 'driverLoc', 'driverPresence', 'trackingTokens'])(
  '%s has a TTL policy',
  collectionGroup => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'expiresAt',
      ttl: true,
      indexes: [],
    });
  },
);
