import { createClipboard } from '../../../native/adapters/clipboard';

function createSystemClipboard(initialText: string) {
  let storedText = initialText;
  return {
    getString: async () => storedText,
    setString(text: string) {
      storedText = text;
    },
  };
}

test('written text is read back unchanged', async () => {
  const clipboard = createClipboard(createSystemClipboard(''), 'android');
  await clipboard.writeText('本を読む\n');
  expect(await clipboard.readText()).toBe('本を読む\n');
});

test('an Android clip without text reads as an empty string', async () => {
  expect(await createClipboard(createSystemClipboard('null'), 'android').readText()).toBe('');
});
