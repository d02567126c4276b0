/** Ways to say one thing, shared by many cues. */
export const PREMIUM =
  '보험료/보험비/납입/납부/내는 돈/낼 돈/나가는 돈/나가는 게/나가는 거/내는 게/월납/요금/월 보험';
export const PAID_IN = '낸 돈/낸 거/낸 것/낸 보험료/부은/넣은 돈/냈던/납입한/원금';
export const TELL = '알리-/말하-/얘기/이야기/통보/고지/밝히-/오픈';
export const MUST_TELL =
  '알려야/말해야/얘기해야/이야기해야/통보해야/신고해야/통지해야/고지해야/알려 줘야';
export const CHANGE = '바꾸-/바뀌-/변경/달라지-';
export const CANCEL = '해지/해약/깨면/깨고/깨려/깨도/깨는/깨버리-/깰/그만두-/관두-/때려치-/중도에';
export const JOINED = '가입/계약/든 지/들고/들었/들은 지/들자마자';
export const INSURER = '보험사/회사';
export const GET_BACK = '돌려/환급/환불/되돌리-/돌아오-/건지-';
export const BENEFICIARY = '수익자/받는 사람/받을 사람/타는 사람/탈 사람/수령인/수령자';
export const MEDICAL_HISTORY =
  '병력/지병/아팠/앓-/수술한/치료받은/먹는 약/약 먹/복용/있던 거/다닌 거';
export const JUST_JOINED =
  '어제/방금/엊그제/그저께/지난주/저번 주/며칠 전/일주일/열흘/보름/주 됐/일 됐/주밖에';
