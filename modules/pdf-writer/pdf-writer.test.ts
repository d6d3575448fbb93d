import fc from 'fast-check';
import { readPdf } from '@test/read-pdf';
import { A4_PAGE_SIZE } from './document';
import { helveticaPdfWriter } from './helvetica-pdf-writer';
import { measureText, wrapText } from './measure-text';
import { renderHtml } from './render-html';

const FONT = { size: 10 };

/** One page per text. */
function buildDocument(...texts: string[]) {
  const pages = texts.map((text) => [
    { kind: 'text', text, x: 9, y: 20, color: '#000000', size: 4 },
  ]);
  return { title: texts[0], pageSize: A4_PAGE_SIZE, pages };
}

function writeAndRead(...texts: string[]) {
  return readPdf(helveticaPdfWriter.write(buildDocument(...texts)));
}

describe('helveticaPdfWriter', () => {
  test('parentheses, backslashes and accents read back unchanged', () => {
    const texts = ['Rose (otto)) \\ (', 'Crème brûlée, Ørris, Süß®'];
    expect(writeAndRead(...texts).pages).toEqual(texts.map((text) => [text]));
  });

  test('every character that Windows-1252 adds to Latin-1 reads back unchanged', () => {
    const text = '€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—™š›œžŸ';
    expect(writeAndRead(text).pages).toEqual([[text]]);
  });

  test('a decomposed accent is written as its composed letter', () => {
    expect(writeAndRead('Ne\u0301roli').pages).toEqual([['Néroli']]);
  });

  test('the title is stored in the metadata', () => {
    expect(writeAndRead('Œillet (n° 2)').title).toBe('Œillet (n° 2)');
  });

  test('each cross-reference entry is the byte offset of its object', () => {
    const file = Buffer.from(helveticaPdfWriter.write(buildDocument('é', 'b'))).toString('latin1');
    const table = file.slice(Number(/startxref\n(\d+)/.exec(file)[1]));
    const offsets = [...table.matchAll(/(\d{10}) 00000 n/g)].map((match) => Number(match[1]));
    expect(offsets.map((offset) => file.slice(offset, offset + 7))).toEqual(
      [1, 2, 3, 4, 5, 6, 7, 8, 9].map((objectNumber) => `${objectNumber} 0 obj`),
    );
  });

  test('the French digit grouping separator can be written', () => {
    expect(helveticaPdfWriter.canWrite(buildDocument('1\u202f000,00'))).toBe(true);
  });

  test.each(['α-Ionone', 'Сирень', 'عود', '薔薇', 'Łąka', '🌹'])('%s is refused', (text) => {
    expect(helveticaPdfWriter.canWrite(buildDocument('Rose', text))).toBe(false);
    expect(() => helveticaPdfWriter.write(buildDocument(text))).toThrow(text);
  });
});

describe('text measurement', () => {
  test("widths are Helvetica's", () => {
    expect(measureText('Wi0é', FONT)).toBeCloseTo(9.44 + 2.22 + 5.56 + 5.56);
    expect(measureText('Wi', { ...FONT, isBold: true })).toBeCloseTo(9.44 + 2.78);
  });

  test('text wraps at spaces and keeps its line breaks', () => {
    expect(wrapText('Rose de Mai\r\n\r\nIris', FONT, 40)).toEqual(['Rose de', 'Mai', '', 'Iris']);
  });

  test('wrapping drops no character and leaves no line too wide', () => {
    const removeSpaces = (text: string) => text.replace(/[ \t\r\n]/g, '');
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'Wi-é \nЖ薔🌹'),
      maxLength: 200,
      size: 'max',
    });
    fc.assert(
      fc.property(textArbitrary, fc.integer({ min: 20, max: 300 }), (text, maxWidth) => {
        const lines = wrapText(text, FONT, maxWidth);
        expect(removeSpaces(lines.join(''))).toBe(removeSpaces(text));
        expect(lines.filter((line) => measureText(line, FONT) > maxWidth + 1e-9)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('renderHtml', () => {
  test('markup in a text or in the title stays text', () => {
    const html = renderHtml(buildDocument('<b>α & "β"</b>'));
    expect(html).not.toContain('<b>');
    expect(html).toContain('>&#60;b&#62;α &#38; &#34;β&#34;&#60;/b&#62;</text>');
  });

  test('each page is one drawing', () => {
    expect(renderHtml(buildDocument('a', 'b', 'c')).match(/<svg /g)).toHaveLength(3);
  });
});
