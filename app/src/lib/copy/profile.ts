import { defineCopy } from './defineCopy';

export const profile = defineCopy({
  ko: {
    title: '내 프로필',
    unset: '입력해 두면 나이와 성별이 미리 채워져요',
    intro:
      '생년월일은 이 휴대폰에만 저장돼요. 검색할 때는 나이와 성별만, 누구인지 알 수 있는 정보 없이 보내요.',
    birthYear: '태어난 해',
    yearPlaceholder: '예: 1990',
    birthMonth: '태어난 달 (선택)',
    birthDay: '태어난 날 (선택)',
    age: { calendar: '나이 {{years}}세', insurance: '보험나이 {{years}}세' },
    rises: '{{date}}에 {{years}}세가 돼요',
    addBirthday: '보험료의 기준인 보험나이는 생년월일로 계산해요.',
    problems: {
      year: '{{first}}–{{last}} 사이로 입력해 주세요',
      yearMissing: '태어난 해도 입력해 주세요',
      month: '1–12 사이로 입력해 주세요',
      day: '그 달에 있는 날을 입력해 주세요',
      future: '아직 오지 않은 날이에요',
      tooOld: '보험나이 {{maxAge}}세까지 찾을 수 있어요',
    },
    saved: '프로필을 저장했어요',
    clear: '프로필 지우기',
    cleared: '프로필을 지웠어요',
  },
  en: {
    title: 'My profile',
    unset: 'Prefills your age and gender',
    intro:
      'Your birth date stays on this phone. A search sends only an age and a gender, with no identifier.',
    birthYear: 'Birth year',
    yearPlaceholder: 'e.g. 1990',
    birthMonth: 'Month (optional)',
    birthDay: 'Day (optional)',
    age: { calendar: 'Age {{years}}', insurance: 'Insurance age {{years}}' },
    rises: 'Rises to {{years}} on {{date}}',
    addBirthday: 'A full birth date gives your insurance age, which sets premiums.',
    problems: {
      year: 'Enter a year from {{first}} to {{last}}',
      yearMissing: 'Enter the year too',
      month: 'Enter a month from 1 to 12',
      day: 'Enter a day in that month',
      future: "That day hasn't come yet",
      tooOld: 'Searches go up to insurance age {{maxAge}}',
    },
    saved: 'Profile saved',
    clear: 'Clear profile',
    cleared: 'Profile cleared',
  },
});
