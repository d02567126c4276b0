import { utils, write } from '@e965/xlsx';

// Builds files shaped like the associations' downloads. Every insurer and figure is invented.

export const NOTE = [
  '1. 가입나이 : 만18세 ~ 최고 66세',
  '2. 납입기간 : 10, 15, 20년납',
  '3. 보험료 예시기준 : 40세, 85세만기, 15년납, 월납',
];

export function asFile(name, bytes) {
  return { label: name, name, bytes };
}

export function workbook(rows, { merges = [], bookType = 'biff8' } = {}) {
  const sheet = utils.aoa_to_sheet(rows);
  sheet['!merges'] = merges.map(utils.decode_range);
  return write(utils.book_new(sheet, '시트'), { type: 'buffer', bookType });
}

const cell = (text, rows = 1, columns = 1) =>
  `<td rowspan="${rows}" colspan="${columns}">\r\n  ${text}\r</td>`;

function kliaBlock({
  insurer = '가람생명',
  name = '가람 든든보험',
  rows = [{}],
  refund = '순수보장',
  renewal = '비갱신형',
  channels = 'CM',
  note = NOTE,
}) {
  const spanning = (texts) => texts.map((text) => cell(text, rows.length)).join('');
  return rows.map((row, index) => {
    const { contract = '주계약', benefit = '암진단보험금', reason = '진단이 확정된 때' } = row;
    const { payout = '2,000만원', sum = '2,000만원', M = '21300\n원', F = '18,700\n원' } = row;
    const own = [contract, benefit, reason, payout, sum, M, F].map((text) => cell(text)).join('');
    if (index > 0) return `<tr>${own}</tr>`;
    const rest = ['101.5 %', '97 %', '-', refund, renewal, channels, note.join('\r<br/>')];
    // The site leaves the first row of each product unclosed.
    return `<tr>${spanning([insurer, name])}${own}${spanning([...rest, '1500-0000'])}`;
  });
}

export function kliaHtml(products, extraColumn = '유니버셜') {
  const tall = (texts, rows) => texts.map((text) => cell(text, rows)).join('');
  const header = [
    tall(['보험회사명', '상품명'], 4) + cell('보장내용 및 보험료', 1, 7) + cell('상품특징', 1, 7),
    tall(['구분', '급부명칭', '지급사유', '지급금액'], 3) +
      cell('보험료', 2, 3) +
      cell('보험가격지수', 2, 2) +
      tall([extraColumn, '해약환급금', '갱신주기', '판매채널', '특이사항', '대표번호'], 3),
    '',
    tall(['가입금액', '남자', '여자', '남자', '여자'], 1),
  ].map((cells) => `<tr>${cells}</tr>`);
  const rows = [...header, ...products.flatMap(kliaBlock)];
  return `\r\n\r\n<html><body><table>${rows.join('\n')}</table></body></html>`;
}

/** Rows are [name, benefit, amount, premium, note]; the first stands in sheet row 8. */
export function damoaRows(rows, { title = '정기보험', gender = '여자', age = 31, renewal } = {}) {
  return [
    [title],
    [],
    ['조회 조건'],
    [`성별: ${gender}`],
    [`보험나이: ${age}`],
    [renewal ? `갱신구분: ${renewal}` : ''],
    '번호 회사명 상품명 보장명 보장금액 보험료(원) 비고 가입연령(세) 가입형태 URL 전화번호'.split(
      ' ',
    ),
    ...rows.map(([name, ...rest]) =>
      name
        ? [
            1,
            '가람생명',
            name,
            ...rest,
            '21~58',
            '온라인가입',
            'https://shop.example/?ad=1',
            '1500-0000',
          ]
        : ['', '', '', ...rest],
    ),
  ];
}
