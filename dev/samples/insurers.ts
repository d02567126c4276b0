export interface SampleInsurer {
  key: string;
  name: string;
  /** The word that starts its products' names. */
  brand: string;
  sector: 'life' | 'general';
  /** Its prices against the market's, in percent. */
  priceLevel: number;
}

/** All fictional: no real company is ever given an invented price. */
export const INSURERS: SampleInsurer[] = [
  { key: 'gaon', name: '가온생명', brand: '가온', sector: 'life', priceLevel: 98 },
  { key: 'nuri', name: '누리손해보험', brand: '누리', sector: 'general', priceLevel: 94 },
  { key: 'dasom', name: '다솜라이프', brand: '다솜', sector: 'life', priceLevel: 106 },
  { key: 'mirinae', name: '미리내화재', brand: '미리내', sector: 'general', priceLevel: 103 },
  { key: 'bodeum', name: '보듬생명', brand: '보듬', sector: 'life', priceLevel: 101 },
  { key: 'saebom', name: '새봄손해보험', brand: '새봄', sector: 'general', priceLevel: 97 },
  { key: 'onsaemi', name: '온새미생명', brand: '온새미', sector: 'life', priceLevel: 111 },
  { key: 'yunseul', name: '윤슬해상', brand: '윤슬', sector: 'general', priceLevel: 108 },
  { key: 'chorong', name: '초롱라이프', brand: '초롱', sector: 'life', priceLevel: 91 },
  { key: 'keunsol', name: '큰솔화재', brand: '큰솔', sector: 'general', priceLevel: 100 },
  { key: 'pogeun', name: '포근생명', brand: '포근', sector: 'life', priceLevel: 104 },
  { key: 'haeoreum', name: '해오름손해보험', brand: '해오름', sector: 'general', priceLevel: 96 },
];
