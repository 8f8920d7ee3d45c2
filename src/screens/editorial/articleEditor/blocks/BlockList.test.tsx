import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildArticle,
  buildImage,
  buildParagraph,
  buildSpan,
} from '../../../../../dev/testing/exampleArticles';
import {renderArticleEditor} from '../../../../../dev/testing/renderArticleEditor';

const PARAGRAPH = buildParagraph('Cast on loosely.');
const HEADING = {type: 'heading', text: 'The cuff'};
const IMAGE = buildImage('swatch', {caption: 'A swatch'});

const renderBlocks = async bodyJson => {
  const editor = await renderArticleEditor(
    buildArticle({bodyJson, published: false}),
  );
  const saveBlocks = async () => {
    await editor.pressButton('Save');
    return (await editor.findSavedFields()).bodyJson;
  };
  return {...editor, saveBlocks};
};

const selectParagraphText = selection => {
  const input = screen.getByLabelText('Paragraph');
  fireEvent(input, 'focus');
  fireEvent(input, 'selectionChange', {nativeEvent: {selection}});
};

describe('arranging blocks', () => {
  test.each([
    ['Paragraph', 'Paragraph', buildParagraph('Wool')],
    ['Heading', 'Heading', {type: 'heading', text: 'Wool'}],
    ['Quote', 'Quote', {type: 'quote', text: 'Wool', attribution: ''}],
    ['List', 'Item 1', {type: 'list', isOrdered: false, items: ['Wool']}],
    [
      'Question and answer',
      'Answer',
      {type: 'question_answer', question: '', answer: [buildSpan('Wool')]},
    ],
    [
      'Pattern facts',
      'Gauge',
      {
        type: 'pattern_facts',
        yarnWeight: null,
        needles: '',
        gauge: 'Wool',
        sizes: '',
      },
    ],
  ])(
    'an added %s is saved with its text',
    async (blockName, fieldLabel, expectedBlock) => {
      const {user, pressButton, saveBlocks} = await renderBlocks([]);

      await pressButton('Add block');
      await pressButton(blockName);
      await user.paste(await screen.findByLabelText(fieldLabel), 'Wool');

      expect(await saveBlocks()).toEqual([expectedBlock]);
    },
  );

  test.each(['Move block 1 down', 'Move block 2 up'])(
    '"%s" swaps the first two blocks',
    async buttonName => {
      const {pressButton, saveBlocks} = await renderBlocks([
        PARAGRAPH,
        HEADING,
        IMAGE,
      ]);

      await pressButton(buttonName);

      expect(await saveBlocks()).toEqual([HEADING, PARAGRAPH, IMAGE]);
    },
  );

  test('typing in a moved block changes that block', async () => {
    const {user, pressButton, saveBlocks} = await renderBlocks([
      PARAGRAPH,
      buildParagraph('Second'),
    ]);
    await pressButton('Move block 2 up');

    await user.paste(screen.getByDisplayValue('Second'), 'First');

    expect(await saveBlocks()).toEqual([buildParagraph('First'), PARAGRAPH]);
  });

  test('a deleted block is not saved', async () => {
    const {pressButton, saveBlocks} = await renderBlocks([PARAGRAPH, HEADING]);

    await pressButton('Delete block 1');

    expect(await saveBlocks()).toEqual([HEADING]);
  });

  test('Undo restores each deleted block at its position', async () => {
    const expectedBlocks = [PARAGRAPH, HEADING, IMAGE];
    const {pressButton, saveBlocks} = await renderBlocks(expectedBlocks);
    await pressButton('Delete block 2');
    await pressButton('Delete block 1');

    await pressButton(/Undo/);
    await pressButton(/Undo/);

    expect(await saveBlocks()).toEqual(expectedBlocks);
  });

  test('Undo restores text that was typed before the deletion', async () => {
    const {user, pressButton} = await renderBlocks([HEADING]);
    await user.paste(screen.getByLabelText('Heading'), 'The thumb');
    await pressButton('Delete block 1');

    await pressButton(/Undo/);

    expect(await screen.findByLabelText('Heading')).toHaveDisplayValue(
      'The thumb',
    );
  });
});

describe('formatting', () => {
  test.each([
    ['Bold', {isBold: true}],
    ['Italic', {isItalic: true}],
  ])('%s formats the selection', async (name, expectedFormat) => {
    const {user, saveBlocks} = await renderBlocks([PARAGRAPH]);
    selectParagraphText({start: 0, end: 7});

    await user.press(screen.getByRole('checkbox', {name}));

    expect(await saveBlocks()).toMatchObject([
      {spans: [buildSpan('Cast on', expectedFormat), buildSpan(' loosely.')]},
    ]);
  });

  test('a link without a scheme is saved as https', async () => {
    const {user, pressButton, saveBlocks} = await renderBlocks([
      buildParagraph('Shop'),
    ]);
    selectParagraphText({start: 0, end: 4});

    await user.press(screen.getByRole('checkbox', {name: 'Link'}));
    await user.paste(
      await screen.findByLabelText('Web address'),
      'example.com',
    );
    await pressButton('Save link');

    expect(await saveBlocks()).toEqual([
      buildParagraph('Shop', {url: 'https://example.com'}),
    ]);
  });

  test('a link with another scheme is refused', async () => {
    const {user, pressButton} = await renderBlocks([buildParagraph('Shop')]);
    selectParagraphText({start: 0, end: 4});

    await user.press(screen.getByRole('checkbox', {name: 'Link'}));
    await user.paste(
      await screen.findByLabelText('Web address'),
      'http://example.com',
    );
    await pressButton('Save link');

    expect(
      await screen.findByText(/^Enter a secure address/),
    ).toBeOnTheScreen();
  });

  test('the chip of a formatted part removes its format', async () => {
    const {pressButton, saveBlocks} = await renderBlocks([
      buildParagraph('Shop', {isBold: true}),
    ]);

    await pressButton('Remove formatting: Shop');

    expect(await saveBlocks()).toEqual([buildParagraph('Shop')]);
  });
});

test('pasted lines become list items', async () => {
  const {user, saveBlocks} = await renderBlocks([
    {type: 'list', isOrdered: true, items: ['', 'Dry']},
  ]);

  await user.paste(screen.getByLabelText('Item 1'), 'Soak\r\nPin');

  expect(await saveBlocks()).toMatchObject([{items: ['Soak', 'Pin', 'Dry']}]);
});

test('Undo restores a removed list item at its position', async () => {
  const expectedBlocks = [
    {type: 'list', isOrdered: true, items: ['Soak', 'Pin', 'Dry']},
  ];
  const {pressButton, saveBlocks} = await renderBlocks(expectedBlocks);
  await pressButton('Remove Item 2');

  await pressButton(/Undo/);

  expect(await saveBlocks()).toEqual(expectedBlocks);
});

test('a paragraph over the limit shows its error', async () => {
  const {user, pressButton} = await renderBlocks([PARAGRAPH]);
  await user.paste(screen.getByLabelText('Paragraph'), 'k'.repeat(5001));

  await pressButton('Save');

  expect(
    await screen.findByText('Keep this to 5,000 characters or fewer.'),
  ).toBeOnTheScreen();
});
