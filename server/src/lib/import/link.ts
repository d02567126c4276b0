/** Matched against a parameter's name in lower case, without `_` and `-`. */
const TRACKING_PARAMETERS = [
  /^(utm|mtm)(source|medium|campaign|term|content|id|keyword)/,
  /^([a-z]{1,4}clid|msclkid|gbraid|wbraid|igshid|srsltid|gadsource|mc[ce]id|(ir)?clickid)$/,
  /^(aff|affil|affiliate|affiliation|partner|referral|referr?er|recommender|tracking|campaign)(id|cd|code|no|key|sub\d?)?$/,
  /^(ref|refcode|subid|cmpid|adid|adcd|adcode|trk)$/,
  // Naver's search ads, and the usual Korean name for "where the visitor came from".
  /^(napm|n(media|query|rank|ad|adgroup|keyword|keywordid|campaigntype)|inflow[a-z]*)$/,
];

const SHORTENERS = new Set(
  `abit.ly abr.ge app.link bit.ly bitly.com bitly.kr buff.ly buly.kr c11.kr cutt.ly goo.gl han.gl
  is.gd kko.to linkprice.com lnkd.in lrl.kr m.site.naver.com me2.do me2.kr naver.me onelink.me ow.ly
  page.link rb.gy rebrand.ly shorturl.at t.co t.ly tiny.cc tinyurl.com url.kr vo.la zrr.kr`.split(
    /\s+/,
  ),
);

function isTracking(parameter: string): boolean {
  const name = parameter.toLowerCase();
  const bare = name.replace(/[_-]/g, '');
  return /^(utm_|_g[al]$)/.test(name) || TRACKING_PARAMETERS.some((known) => known.test(bare));
}

function isShortener(hostname: string): boolean {
  const labels = hostname.replace(/\.$/, '').split('.');
  return labels.some((_, index) => SHORTENERS.has(labels.slice(index).join('.')));
}

/** Why a link may not be stored, or null if it may. Links are never rewritten to make them pass. */
export function linkProblem(link: string): string | null {
  if (
    !/^https?:\/\/[^/\s]/i.test(link) ||
    /[\p{Cc}\p{Cf}\p{Cs}]/u.test(link) ||
    !URL.canParse(link)
  ) {
    return 'must be a full address that starts with http:// or https://';
  }
  const url = new URL(link);
  if (url.username || url.password) return 'must not hold a user name or password';
  if (isShortener(url.hostname)) return 'is a shortened link; give the address that it leads to';

  // Single-page sites keep their parameters after the #.
  const parameters = new URLSearchParams(`${url.search}${url.hash}`.replace(/[?#;]/g, '&'));
  const [tracking] = [...parameters].find(([name, value]) => value && isTracking(name)) ?? [];
  return tracking ? `has the tracking or affiliate parameter "${tracking}"; remove it` : null;
}
