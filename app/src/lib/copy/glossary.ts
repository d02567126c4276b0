import { defineCopy } from './defineCopy';

export const glossary = defineCopy({
  ko: {
    title: '용어 풀이',
    explain: '{{term}} 뜻 보기',
    general: '일반적인 설명이에요. 이 상품의 정확한 조건은 약관을 따라요.',
    name: {
      examplePremium: '예시 보험료',
      insuranceAge: '보험나이',
      sumInsured: '가입금액',
      term: '보험기간',
      paymentPeriod: '납입기간',
      renewable: '갱신형',
      nonRenewable: '비갱신형',
      surrenderValue: '해약환급금',
      lowSurrender: '무해지·저해지',
      pure: '순수보장',
      maturity: '만기환급',
      underwriting: '가입 심사',
      simplified: '간편심사',
      guaranteed: '무심사',
      rider: '주계약과 특약',
      waitingPeriod: '면책기간',
      reducedPeriod: '감액기간',
      minorCancer: '유사암',
      nonParticipating: '무배당',
      priceIndex: '보험가격지수',
    },
    meaning: {
      examplePremium:
        '정해진 나이·성별·가입금액으로 보험사가 공시한 보험료예요. 실제 보험료는 직업, 건강 상태, 고른 특약에 따라 달라져요.',
      insuranceAge:
        '만 나이를 6개월 기준으로 반올림한 나이예요. 생일에서 6개월이 지나면 한 살 올라가요. 보험료와 가입 나이는 이 나이로 정해져요.',
      sumInsured:
        '보험료와 보험금을 계산하는 기준 금액이에요. 실제로 받는 돈은 보장마다 달라요. 가입금액이 다르면 보험료를 그대로 견줄 수 없어요.',
      term: '보장을 받는 기간이에요. 80세 만기는 80세까지, 종신은 평생 보장해요. 보험료를 내는 납입기간과는 달라요.',
      paymentPeriod:
        '보험료를 내는 기간이에요. 20년납은 20년 동안, 80세납은 80세까지, 전기납은 보험기간 내내, 일시납은 한 번에 내요. 기간이 길면 대개 월 보험료는 낮고 모두 내는 돈은 많아요.',
      renewable:
        '정해진 주기마다 보험료를 다시 계산해요. 표시된 금액은 첫 보험료이고, 대개 나이가 들수록 올라 몇 배가 되기도 해요. 보장을 받는 동안에는 보험료를 계속 내요.',
      nonRenewable:
        '납입이 끝날 때까지 보험료가 같아요. 다만 갱신형 특약을 함께 넣으면 그 특약의 보험료는 바뀔 수 있어요.',
      surrenderValue:
        '계약을 중간에 해지할 때 돌려받는 돈이에요. 낸 보험료보다 적은 경우가 많고, 가입 초기에는 없을 수도 있어요.',
      lowSurrender:
        '보험료를 내는 중에 해지하면 돌려받는 돈이 없거나(미지급형) 적어요(일부지급형). 그 대신 같은 보장의 표준형보다 보험료가 낮아요. 납입이 끝난 뒤의 환급금은 상품마다 달라요.',
      pure: '보험기간이 끝나도 돌려받는 돈이 없어요. 그만큼 같은 보장의 만기환급형보다 보험료가 낮아요.',
      maturity:
        '보험기간이 끝나면 낸 보험료의 일부나 전부를 돌려받아요. 같은 보장의 순수보장형보다 보험료가 몇 배 높을 수 있어요.',
      underwriting:
        '보험사가 병력과 직업 등을 묻고 계약을 받을지 정하는 절차예요. 조건에 맞는 상품이어도 심사에서 거절되거나 일부 보장이 빠질 수 있어요.',
      simplified:
        '건강에 관한 질문이 몇 가지뿐이에요. 유병자 보험, 간편고지라고도 해요. 같은 보장의 일반심사 상품보다 보험료가 높아요.',
      guaranteed:
        '건강에 관한 질문 없이 계약하는 상품이에요. 대개 보험료가 높고, 보장 금액이 적거나 처음 몇 년은 보장이 제한돼요.',
      rider:
        '주계약은 계약의 기본이 되는 보장이고, 특약은 거기에 더하는 보장이에요. 특약은 계약에 넣어야 보장받고 보험료가 따로 붙어요. 꼭 넣어야 하는 특약도 있어요.',
      waitingPeriod:
        '계약 직후 보험금이 나오지 않는 기간이에요. 상품과 보장마다 달라요. 공시에 적혀 있지 않아도 있을 수 있으니 약관에서 확인하세요.',
      reducedPeriod:
        '보장은 시작됐지만 보험금의 일부만 나오는 기간이에요. 기간과 비율은 상품과 보장마다 다르니 약관에서 확인하세요.',
      minorCancer:
        '갑상선암, 기타피부암, 제자리암, 경계성종양 등을 묶어 부르는 말이에요. 대개 일반암보다 보험금이 적고, 범위는 보험사마다 달라요.',
      nonParticipating:
        '보험사의 이익을 배당으로 나눠 주지 않는 상품이에요. 상품명의 (무)는 무배당이라는 뜻이고, 무해지와는 관계없어요.',
      priceIndex:
        '같은 종류 상품의 평균적인 가격을 100으로 놓고 계산한 공식 지수예요. 90이면 그 기준보다 10% 낮고, 110이면 10% 높아요. 보장이 넓은지 좁은지는 알려 주지 않아요.',
    },
  },
  en: {
    title: 'Terms explained',
    explain: 'Explain: {{term}}',
    general: "This is a general explanation. This product's exact terms are in its policy.",
    name: {
      examplePremium: 'Example premium',
      insuranceAge: 'Insurance age',
      sumInsured: 'Sum insured',
      term: 'Term',
      paymentPeriod: 'Payment period',
      renewable: 'Renewable',
      nonRenewable: 'Non-renewable',
      surrenderValue: 'Surrender value',
      lowSurrender: 'Low or no surrender value',
      pure: 'No maturity refund',
      maturity: 'Refund at maturity',
      underwriting: 'Underwriting',
      simplified: 'Simplified underwriting',
      guaranteed: 'No health questions',
      rider: 'Main contract and riders',
      waitingPeriod: 'Waiting period',
      reducedPeriod: 'Reduced-benefit period',
      minorCancer: 'Early-stage cancer',
      nonParticipating: 'Non-participating',
      priceIndex: 'Price index',
    },
    meaning: {
      examplePremium:
        'The premium that the insurer disclosed for a set age, gender and sum insured. Yours depends on your job, your health and the riders you add.',
      insuranceAge:
        'Your age rounded to the nearest year (보험나이). It rises six months after your birthday, and sets both the premium and the entry limits.',
      sumInsured:
        'The amount from which premiums and benefits are worked out (가입금액). Each benefit pays its own share of it. Premiums for different sums cannot be compared directly.',
      term: 'How long the cover lasts (보험기간): a number of years, up to an age, or for life. It is not the same as how long you pay.',
      paymentPeriod:
        'How long you pay (납입기간): a number of years, up to an age, for the whole term, or once. A longer period usually means less each month and more in total.',
      renewable:
        'The premium is worked out again at each renewal (갱신형). The figure shown is the first one; it usually rises with age, sometimes several times over. You pay for as long as you are covered.',
      nonRenewable:
        'The premium stays the same until you finish paying (비갱신형). If you add a renewable rider, its premium can still change.',
      surrenderValue:
        'What you get back if you cancel early (해약환급금). It is often less than you paid, and can be nothing in the first years.',
      lowSurrender:
        'If you cancel while still paying, you get back nothing (무해지) or less than usual (저해지). In return the premium is lower than the standard version. What you get after the last payment varies by product.',
      pure: 'Nothing is paid back when the term ends (순수보장). The premium is lower than for the same cover with a refund.',
      maturity:
        'Some or all of your premiums come back when the term ends (만기환급). It can cost several times as much as the same cover without a refund.',
      underwriting:
        'The insurer asks about your health and job, then decides whether to accept you. It can decline, or leave out some cover, even when a product matches your criteria.',
      simplified:
        'Only a few health questions are asked (간편심사, also 유병자 or 간편고지). It costs more than the same cover with standard underwriting.',
      guaranteed:
        'No health questions are asked (무심사). It usually costs more, and benefits are small or limited in the first years.',
      rider:
        'The main contract (주계약) is the basic cover, and riders (특약) add to it. A rider pays only if it is in your contract, and has its own premium. Some riders are compulsory.',
      waitingPeriod:
        'A time after signing when nothing is paid (면책기간). It varies by product and benefit, and can apply even if the disclosure does not mention it, so check the policy.',
      reducedPeriod:
        'A time after cover starts when only part of a benefit is paid (감액기간). Its length and share vary by product and benefit, so check the policy.',
      minorCancer:
        'A group that usually holds thyroid cancer, minor skin cancers, carcinoma in situ and borderline tumours (유사암). It tends to pay less than other cancers, and each insurer draws its own line.',
      nonParticipating:
        "The product pays no dividends from the insurer's profits. (무) in a name stands for this (무배당), and says nothing about surrender value.",
      priceIndex:
        'An official index (보험가격지수) in which 100 is the benchmark price for products of the same kind. 90 is 10% below it and 110 is 10% above. It does not say how broad the cover is.',
    },
  },
});
