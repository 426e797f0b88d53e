// Lengths are CSS pixels. An A4 page is 744 × 1052 in iOS's WebKit and 793 × 1122 in Android's Chromium,
// so a page that fits the first fits both.
export const PAGE_WIDTH = 744;
export const PAGE_HEIGHT = 1052;

const PAGE_MARGIN = 36;
const HEADER_HEIGHT = 62;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
/** The height that is left for tables. */
export const CONTENT_HEIGHT = PAGE_HEIGHT - 2 * PAGE_MARGIN - HEADER_HEIGHT;

export const LINE_HEIGHT_RATIO = 1.25;
export const TABLE_FONT_SIZE = 14;
export const TABLE_TITLE_HEIGHT = 40;
export const TABLE_HEAD_HEIGHT = 26;
export const FOOTNOTE_HEIGHT = 20;
/** The horizontal and vertical space of a cell's padding and border. */
export const CELL_INSET = { width: 13, height: 9 };
export const ROUND_NUMBER_HEIGHT = 25;
export const TEAM_MARK_WIDTH = 18;
export const TEAM_GAP = 5;
export const SCORE_WIDTH = 30;

// The margin is padding on each page: iOS takes page margins from a print option, and Android only from @page.
export const PAGE_CSS = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body {
  color: #000; background: #fff; line-height: ${LINE_HEIGHT_RATIO}; overflow-wrap: anywhere;
  font-family: 'Helvetica Neue', Roboto, Arial, sans-serif; font-size: ${TABLE_FONT_SIZE}px;
}
section { padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px 0; }
section + section { page-break-before: always; }
header { display: flex; justify-content: space-between; height: ${HEADER_HEIGHT}px; white-space: nowrap; }
header aside { padding-top: 4px; font-size: 12px; line-height: 23px; text-align: right; }
h1 { font-size: 26px; line-height: 32px; }
h2 { height: ${TABLE_TITLE_HEIGHT}px; padding-top: 16px; font-size: 16px; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td { padding: 4px 6px; border: 1px solid #000; text-align: left; }
td[rowspan='2'], td:only-child { border-bottom-width: 2px; }
td:only-child { padding-bottom: 3px; }
th { height: ${TABLE_HEAD_HEIGHT}px; border-bottom-width: 2px; font-size: 11px; white-space: nowrap; }
small { font-size: 11px; font-weight: 400; }
.figure { text-align: center; white-space: nowrap; }
.round { font-size: 20px; line-height: ${ROUND_NUMBER_HEIGHT}px; font-weight: 700; }
.name { display: inline-block; max-width: 100%; vertical-align: top; unicode-bidi: isolate; }
.team { display: flex; align-items: center; font-weight: 700; }
.stacked .team + .team { margin-top: ${(TEAM_GAP - 1) / 2}px; padding-top: ${(TEAM_GAP - 1) / 2}px; border-top: 1px dotted #777; }
.team > small { flex: none; width: ${TEAM_MARK_WIDTH}px; white-space: nowrap; }
.team > small > b { font-size: 15px; line-height: 1; }
.team > div { flex: 1; min-width: 0; }
.score {
  flex: none; width: ${SCORE_WIDTH - 6}px; height: 1.15em; margin: 0 3px; border: 1px solid #555;
  display: flex; align-items: center; justify-content: center; font-weight: 400; white-space: nowrap;
}
.score > small { font-size: 12px; line-height: 1; }
.side-by-side { display: flex; }
.side-by-side .team { flex: 1; min-width: 0; }
.side-by-side .team:first-child > div { text-align: right; }
.side-by-side .team:last-child > small { width: ${TEAM_MARK_WIDTH + CELL_INSET.width / 2}px; text-align: center; }
.side-by-side .team:last-child > div { order: 1; }
.footnote { height: ${FOOTNOTE_HEIGHT}px; padding-top: 6px; font-size: 10px; }
`;
