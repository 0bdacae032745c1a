import { printPdf } from '../dev/preview/bridge/printPdf';

test('the PDF stand-in prints an A4 page', async () => {
  const pdf = Buffer.from(await printPdf('<p>Notice</p>', 72)).toString('latin1');

  expect(pdf).toMatch(/^%PDF-.*\/MediaBox \[0 0 59[456][.\d]* 84[12]/s);
});
