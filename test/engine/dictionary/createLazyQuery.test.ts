import { createLazyQuery } from '../../../engine/dictionary/createLazyQuery';

const ROWS = [{ id: 1 }];

test('opens the database once for concurrent queries', async () => {
  const openDatabase = jest.fn(async () => async () => ROWS);
  const query = createLazyQuery(openDatabase);
  await Promise.all([query('', []), query('', [])]);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('opens the database again after a failure', async () => {
  const query = createLazyQuery(
    jest.fn(async () => async () => ROWS).mockRejectedValueOnce(new Error('disk full')),
  );
  await expect(query('', [])).rejects.toThrow('disk full');
  await expect(query('', [])).resolves.toBe(ROWS);
});
