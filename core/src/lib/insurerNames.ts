export interface KnownInsurer {
  id: string;
  name: string;
  nameEn: string;
  /** Other ways in which a source writes today's name. */
  spellings?: readonly string[];
  /** Short, typed and former names. They serve search only: one can mean several insurers. */
  aliases: readonly string[];
}

export const KNOWN_INSURERS: readonly KnownInsurer[] = [
  {
    id: 'samsung-life',
    name: '삼성생명',
    nameEn: 'Samsung Life',
    aliases: ['삼성', '삼생', '동방생명'],
  },
  { id: 'hanwha-life', name: '한화생명', nameEn: 'Hanwha Life', aliases: ['한화', '대한생명'] },
  { id: 'kyobo-life', name: '교보생명', nameEn: 'Kyobo Life', aliases: ['교보', '대한교육보험'] },
  {
    id: 'shinhan-life',
    name: '신한라이프',
    nameEn: 'Shinhan Life',
    aliases: ['신한', '신한생명', '오렌지라이프', 'ING생명'],
  },
  {
    id: 'nh-life',
    name: 'NH농협생명',
    nameEn: 'NH Life',
    spellings: ['농협생명'],
    aliases: ['농협', 'NH', '엔에이치', '농협공제'],
  },
  {
    id: 'kb-life',
    name: 'KB라이프',
    nameEn: 'KB Life',
    aliases: ['KB', '케이비', '국민', '푸르덴셜생명', 'KB생명'],
  },
  {
    id: 'mirae-asset-life',
    name: '미래에셋생명',
    nameEn: 'Mirae Asset Life',
    aliases: ['미래에셋', 'PCA생명', 'SK생명'],
  },
  { id: 'tongyang-life', name: '동양생명', nameEn: 'Tongyang Life', aliases: ['동양', '수호천사'] },
  {
    id: 'abl-life',
    name: 'ABL생명',
    nameEn: 'ABL Life',
    aliases: ['에이비엘', '알리안츠생명', '제일생명'],
  },
  { id: 'heungkuk-life', name: '흥국생명', nameEn: 'Heungkuk Life', aliases: ['흥국'] },
  { id: 'db-life', name: 'DB생명', nameEn: 'DB Life', aliases: ['디비생명', '동부생명'] },
  { id: 'kdb-life', name: 'KDB생명', nameEn: 'KDB Life', aliases: ['케이디비', '금호생명'] },
  {
    id: 'im-life',
    name: 'iM라이프',
    nameEn: 'iM Life',
    spellings: ['아이엠라이프'],
    aliases: ['DGB생명', '우리아비바', 'LIG생명', '럭키생명'],
  },
  { id: 'hana-life', name: '하나생명', nameEn: 'Hana Life', aliases: ['하나', '하나HSBC생명'] },
  {
    id: 'fubon-hyundai-life',
    name: '푸본현대생명',
    nameEn: 'Fubon Hyundai Life',
    aliases: ['푸본', '현대라이프', '녹십자생명'],
  },
  { id: 'lina-life', name: '라이나생명', nameEn: 'LINA Life', aliases: ['라이나'] },
  {
    id: 'chubb-life',
    name: '처브라이프생명',
    nameEn: 'Chubb Life',
    aliases: ['처브', '에이스생명', '뉴욕생명'],
  },
  { id: 'aia-life', name: 'AIA생명', nameEn: 'AIA Life', aliases: ['에이아이에이', 'AIG생명'] },
  {
    id: 'metlife',
    name: '메트라이프생명',
    nameEn: 'MetLife',
    aliases: ['메트', '매트라이프', '코오롱메트생명'],
  },
  {
    id: 'cardif-life',
    name: 'BNP파리바카디프생명',
    nameEn: 'BNP Paribas Cardif Life',
    spellings: ['카디프생명'],
    aliases: ['카디프', 'SH&C생명'],
  },
  {
    id: 'kyobo-lifeplanet',
    name: '교보라이프플래닛',
    nameEn: 'Kyobo Lifeplanet',
    aliases: ['교보라플', '라플'],
  },
  { id: 'ibk-pension', name: 'IBK연금보험', nameEn: 'IBK Pension Insurance', aliases: ['IBK'] },
  {
    id: 'samsung-fire',
    name: '삼성화재',
    nameEn: 'Samsung Fire & Marine',
    aliases: ['삼성', '삼화', '안국화재'],
  },
  {
    id: 'hyundai-marine',
    name: '현대해상',
    nameEn: 'Hyundai Marine & Fire',
    aliases: ['현대', '현해', '하이카다이렉트'],
  },
  {
    id: 'db-insurance',
    name: 'DB손해보험',
    nameEn: 'DB Insurance',
    aliases: ['DB손보', '디비', '동부화재'],
  },
  {
    id: 'kb-insurance',
    name: 'KB손해보험',
    nameEn: 'KB Insurance',
    aliases: ['KB손보', '케이비', 'LIG손해보험', 'LG화재'],
  },
  {
    id: 'meritz-fire',
    name: '메리츠화재',
    nameEn: 'Meritz Fire & Marine',
    aliases: ['메리츠', '동양화재', '조선화재'],
  },
  {
    id: 'hanwha-general',
    name: '한화손해보험',
    nameEn: 'Hanwha General',
    aliases: ['한화손보', '캐롯', '신동아화재', '캐롯손해보험', '제일화재'],
  },
  {
    id: 'lotte-insurance',
    name: '롯데손해보험',
    nameEn: 'Lotte Insurance',
    aliases: ['롯데손보', '대한화재'],
  },
  {
    id: 'heungkuk-fire',
    name: '흥국화재',
    nameEn: 'Heungkuk Fire & Marine',
    aliases: ['흥국', '쌍용화재'],
  },
  {
    id: 'nh-property',
    name: 'NH농협손해보험',
    nameEn: 'NH Property & Casualty',
    spellings: ['농협손해보험'],
    aliases: ['농협손보', '엔에이치'],
  },
  {
    id: 'hana-insurance',
    name: '하나손해보험',
    nameEn: 'Hana Insurance',
    aliases: ['하나손보', '더케이손해보험'],
  },
  {
    id: 'shinhan-ez',
    name: '신한EZ손해보험',
    nameEn: 'Shinhan EZ',
    aliases: ['신한이지', 'BNP파리바카디프손해보험'],
  },
  {
    id: 'axa-general',
    name: 'AXA손해보험',
    nameEn: 'AXA General',
    spellings: ['악사손해보험'],
    aliases: ['악사', '교보AXA', '교보자동차보험'],
  },
  { id: 'aig-korea', name: 'AIG손해보험', nameEn: 'AIG Korea', aliases: ['AIG손보', '차티스'] },
  {
    id: 'kakaopay-insurance',
    name: '카카오페이손해보험',
    nameEn: 'Kakao Pay Insurance',
    aliases: ['카카오손보'],
  },
  {
    id: 'lina-general',
    name: '라이나손해보험',
    nameEn: 'LINA General (Chubb)',
    aliases: ['라이나손보', '에이스손해보험'],
  },
  {
    id: 'yebyeol-insurance',
    name: '예별손해보험',
    nameEn: 'Yebyeol Insurance',
    aliases: ['예별', 'MG', '엠지', 'MG손해보험', '그린손해보험'],
  },
];
