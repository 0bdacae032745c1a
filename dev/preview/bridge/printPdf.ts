import { launchChromium } from '../../node/chromium';

const POINTS_PER_INCH = 72;

/** Prints `html` to an A4 PDF, with scripts and the network turned off. */
export async function printPdf(html: string, marginPoints: number): Promise<Uint8Array> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    const margin = `${marginPoints / POINTS_PER_INCH}in`;
    return await page.pdf({
      format: 'A4',
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await browser.close();
  }
}
