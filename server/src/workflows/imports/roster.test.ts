import { formatHome } from '@menkou/contract';
import iconv from 'iconv-lite';
import { SAMPLE_LOGINS } from '../../../../dev/sample/logins';
import { getMemberId } from '../../../../test/support/calls';
import {
  commitImport,
  createWorkbook,
  listFaults,
  previewImport,
} from '../../../../test/support/spreadsheets';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await server.signIn('admin');
});

const HEADER = 'building,floor,unit,name,phone,voter';
const CLEAN_ROSTER = `${HEADER}\nC,7,2,蔡功明,0911000201,yes\nC,7,2,許雅琪,0911000202,\nD,2,7,高俊,0911000203,yes\n`;
const previewRoster = (content, input) => previewImport(admin, 'roster', content, input);
const commitRoster = (content, input) => commitImport(admin, 'roster', content, input);

async function listImportedMembers() {
  const { items } = await admin.api.listMembers({ query: '0911' });
  return items
    .reverse()
    .map(member => [
      formatHome(member.home, 'en'),
      member.displayName,
      member.phone,
      member.isVoter,
    ]);
}

test.each([
  ['clean CSV', CLEAN_ROSTER],
  ['whole numbers with a decimal point', CLEAN_ROSTER.replace(/,\d(?=,)/g, '$&.0')],
  [
    'Big5 with a title, blank rows and a total',
    iconv.encode(
      '名冊,,,\r\n,,,\r\n戶別,住戶姓名,手機,投票代表\r\nC棟7樓之2,蔡功明,911000201,是\r\nＣ棟　七樓之２,許雅琪 ,0911-000-202,\r\n,,,\r\nD-2F-7,高俊,+886 911 000 203,V\r\n合計,3,,\r\n',
      'big5',
    ),
  ],
  ['UTF-16 with tabs', iconv.encode(CLEAN_ROSTER.replaceAll(',', '\t'), 'utf16')],
  ['semicolons with wrapped cells', CLEAN_ROSTER.replace(/[^,\n]+/g, '="$&"').replaceAll(',', ';')],
  [
    'a workbook with numeric cells',
    createWorkbook([
      ['住戶名冊'],
      ['姓名', '行動電話', '棟', '樓', '房號', '投票人'],
      ['蔡功明', 911000201, 'C', 7, 2, '是'],
      ['許雅琪', 911000202, 'c', 7, '02'],
      ['高俊', 911000203, 'D', 2, 7, '是'],
    ]),
  ],
])('%s gives the same members', async (_description, content) => {
  await commitRoster(content);
  expect(await listImportedMembers()).toEqual([
    ['C 7F-2', '蔡功明', '+886911000201', true],
    ['C 7F-2', '許雅琪', '+886911000202', false],
    ['D 2F-7', '高俊', '+886911000203', true],
  ]);
});

test('a preview saves nothing', async () => {
  expect((await previewRoster(CLEAN_ROSTER)).counts.add).toBe(3);
  expect(await listImportedMembers()).toEqual([]);
});

test('the same file twice changes nothing', async () => {
  await commitRoster(CLEAN_ROSTER);
  expect((await commitRoster(CLEAN_ROSTER)).counts).toMatchObject({
    add: 0,
    change: 0,
    unchanged: 3,
  });
});

test.each([
  ['C,7,3,別人,0911000201,', 'phoneHasOtherName'],
  ['C,7,3,別人,0911000204;0911000205,', 'invalidPhone'],
  ['C,seven,3,別人,0911000204,', 'invalidFloor'],
  ['C,7,3,別人,9.11E+08,', 'shortenedNumber'],
  ['C,7,2,別人,0911000204,yes', 'secondVoter'],
  [',,H3-6,別人,0911000204,', 'ambiguousHome'],
  ['C,,12月3日,別人,0911000204,', 'unitIsDate'],
  [',30,1,別人,0911000204,', 'required'],
  ['C,30,,別人,0911000204,', 'required'],
  ['C,7,3,別人,0911000204,,extra', 'malformedRow'],
])('the row %s is reported as %s', async (row, reason) => {
  expect(listFaults(await previewRoster(CLEAN_ROSTER + row))).toEqual({ 5: reason });
});

test('one faulty row refuses the whole file', async () => {
  await expect(commitRoster(`${CLEAN_ROSTER}C,x,3,別人,0911000204,`)).rejects.toMatchObject({
    details: { rowNumbers: [5] },
  });
  expect(await listImportedMembers()).toEqual([]);
});

test('the ninth member of a home is a faulty row', async () => {
  const rows = Array.from(
    { length: 7 },
    (_value, index) => `A,12,3,Person ${index},091100030${index},`,
  );
  expect(listFaults(await previewRoster([HEADER, ...rows].join('\n')))).toEqual({
    8: 'householdFull',
  });
});

test('a removed member returns only when the row is approved', async () => {
  const id = await getMemberId(await server.signIn('housemate'));
  await admin.api.updateMember({ id, active: false });
  const roster = `${HEADER}\nA,12,3,陳柏翰,0900000002,`;
  await commitRoster(roster);
  expect((await admin.api.getMember({ id })).active).toBe(false);
  await commitRoster(roster, { approvedRows: '[2]' });
  expect((await admin.api.getMember({ id })).active).toBe(true);
});

test('a voter is replaced only when the row is approved', async () => {
  const id = await getMemberId(await server.signIn('housemate'));
  const roster = `${HEADER}\nA,12,3,陳柏翰,0900000002,yes`;
  await commitRoster(roster);
  expect((await admin.api.getMember({ id })).isVoter).toBe(false);
  await commitRoster(roster, { approvedRows: '[2]' });
  expect((await admin.api.getMember({ id })).isVoter).toBe(true);
});

test('the admin picks the column for an unknown header', async () => {
  const roster = CLEAN_ROSTER.replace('phone', '聯絡方式');
  expect((await previewRoster(roster)).unresolvedColumns).toEqual(['phone']);
  expect((await previewRoster(roster, { columns: '{"phone":4}' })).counts.add).toBe(3);
});

test('the admin picks the sheet when several hold data', async () => {
  const rows = CLEAN_ROSTER.trim()
    .split('\n')
    .map(line => line.split(','));
  const workbook = createWorkbook(rows, rows.slice(0, 2));
  expect((await previewRoster(workbook)).sheetChoices).toEqual(['Sheet1', 'Sheet2']);
  expect((await previewRoster(workbook, { sheet: 'Sheet2' })).counts.add).toBe(1);
});

test('the template is recognised once it is filled in', async () => {
  const { bytes } = await admin.api.getImportTemplate({ kind: 'roster' });
  expect(
    (await previewRoster(`${Buffer.from(bytes)}C,7,2,蔡功明,0911000201,a@example.com,是`)).counts
      .add,
  ).toBe(1);
});

test.each([
  ['more than 20,000 rows', () => HEADER + '\nC,7,2,a,1,'.repeat(20_001), 'tooManyRows'],
  ['a workbook that unpacks to 31 MB', () => createWorkbook(' '.repeat(31_000_000)), 'tooManyRows'],
  [
    'a workbook with one far-off cell',
    () => createWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    'tooManyRows',
  ],
  ['a truncated workbook', () => createWorkbook([['a']]).slice(0, 200), 'unreadableFile'],
  [
    'an unclosed quotation mark',
    () => `${HEADER}\nC,7,2,"蔡,0911000201,\nC,7,3,高,0911000202,`,
    'unclosedQuote',
  ],
])('a file with %s is refused', async (_description, createContent, code) => {
  await expectError(previewRoster(createContent()), code);
});

test('an empty building cell does not match a home of another building', async () => {
  expect(listFaults(await previewRoster(`${CLEAN_ROSTER},7,2,別人,0911000204,`))).toEqual({
    5: 'required',
  });
});

test('an unknown header that looks like an optional column has to be picked', async () => {
  expect((await previewRoster(CLEAN_ROSTER.replace('building', '棟號'))).unresolvedColumns).toEqual(
    ['building'],
  );
});

test.each(['12-3', '12F3', 'A-12-3'])(
  'the unit %s beside its floor is the existing home',
  async unit => {
    const { rows } = await previewRoster(`${HEADER}\nA,12,${unit},別人,0911000204,`);
    expect(rows[0].home).toEqual(SAMPLE_LOGINS.resident.home);
  },
);

test('an e-mail address is not replaced without approval', async () => {
  const { rows } = await commitRoster(
    'unit,name,phone,email\nB-5F-1,黃秀琴,0900000003,old@example.com',
  );
  expect(rows).toMatchObject([{ outcome: 'needsApproval', reasons: ['replacesEmail'] }]);
});
