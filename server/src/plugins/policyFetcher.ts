import { readFile, stat } from 'node:fs/promises';
import type { AxiosError, AxiosInstance } from 'axios';
import { PolicyError } from '../lib/policy/policyError';
import type { PolicyFetcher } from '../lib/ports/policyFetcher';

interface FetcherOptions {
  allowPrivateHosts?: boolean;
  maxMegabytes?: number;
  /** For a whole download, redirects included. */
  timeLimitSeconds?: number;
}

const MAX_REDIRECTS = 5;
const SILENCE_SECONDS = 20;

export function createPolicyFetcher({
  allowPrivateHosts = false,
  maxMegabytes = 100,
  timeLimitSeconds = 90,
}: FetcherOptions = {}): PolicyFetcher {
  const maxBytes = maxMegabytes * 2 ** 20;
  const tooLarge = new PolicyError('tooLarge', `it is larger than ${maxMegabytes} MB`);
  let client: Promise<AxiosInstance> | undefined;

  return {
    async download(url) {
      if (!/^https?:\/\//i.test(url)) {
        throw new PolicyError('missing', 'only http and https addresses are fetched');
      }
      const http = await (client ??= createClient(allowPrivateHosts, maxBytes));
      const signal = AbortSignal.timeout(timeLimitSeconds * 1000);
      const response = await http.get<Buffer>(url, { signal }).catch((error: AxiosError) => {
        if (signal.aborted) {
          throw new PolicyError('missing', `it did not arrive within ${timeLimitSeconds} s`);
        }
        throw error.message.includes('maxContentLength') ? tooLarge : downloadError(error);
      });
      return response.data;
    },

    async readFile(path) {
      const entry = await stat(path).catch(refuseFile);
      if (!entry.isFile()) throw new PolicyError('missing', 'it is not a file');
      if (entry.size > maxBytes) throw tooLarge;
      return readFile(path).catch(refuseFile);
    },

    async sizeOfFile(path) {
      return (await stat(path).catch(() => null))?.size ?? 0;
    },
  };
}

/** Loaded on first use, since many imports download nothing. */
async function createClient(allowPrivateHosts: boolean, maxBytes: number): Promise<AxiosInstance> {
  const { default: axios } = await import('axios');
  const agents = await import('request-filtering-agent');
  const filter = { allowPrivateIPAddress: allowPrivateHosts };
  return axios.create({
    httpAgent: new agents.RequestFilteringHttpAgent(filter),
    httpsAgent: new agents.RequestFilteringHttpsAgent(filter),
    // Through a proxy, the agents would check the proxy's address and not the host's.
    proxy: false,
    responseType: 'arraybuffer',
    // Counted after decompression.
    maxContentLength: maxBytes,
    maxRedirects: MAX_REDIRECTS,
    timeout: SILENCE_SECONDS * 1000,
    headers: { Accept: 'application/pdf, */*', 'User-Agent': 'Naranhi' },
  });
}

function downloadError({ code, message, response }: AxiosError): PolicyError {
  if (response?.status === 200) return new PolicyError('damaged', 'the download broke off');
  if (response) return new PolicyError('missing', `the server answered ${response.status}`);
  if (code === 'ERR_FR_TOO_MANY_REDIRECTS') {
    return new PolicyError('missing', `it redirects more than ${MAX_REDIRECTS} times`);
  }
  if (message.includes('private IP address')) {
    return new PolicyError('missing', 'its address is private, which needs --allow-private-hosts');
  }
  return new PolicyError('missing', `it could not be fetched (${message || code})`);
}

function refuseFile({ code }: NodeJS.ErrnoException): never {
  const reason = code === 'ENOENT' ? 'there is no such file' : `it cannot be read (${code})`;
  throw new PolicyError('missing', reason);
}
