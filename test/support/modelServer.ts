import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

/** The data of a prompt. Only the one that asks for an answer has clauses. */
export interface PromptData {
  question: string;
  clauses?: { id: number; part: string; heading: string; text: string }[];
}

interface ChatRequest {
  model: string;
  messages: { role: string; content: string }[];
}

/** A function gives the model's reply, which is sent as JSON unless it is a string. */
export type Behaviour =
  'answer' | 'hang' | 'reset' | 'nonsense' | 'error' | ((data: PromptData) => object | string);

function repeatFirstClause({ question, clauses }: PromptData) {
  if (!clauses) return { restated: question.slice(0, 100) };
  return { clauses: [1], answer: clauses[0]!.text.slice(0, 400) };
}

/** A chat-completions server on a free loopback port, with no model behind it. */
export async function startModelServer() {
  const requests: ChatRequest[] = [];
  let behaviour: Behaviour = 'answer';

  const server = createServer(async (request, response) => {
    if (request.url !== '/v1/chat/completions') return void response.writeHead(404).end();
    const body = (await json(request)) as ChatRequest;
    requests.push(body);

    if (behaviour === 'hang') return;
    if (behaviour === 'reset') return void request.socket.resetAndDestroy();
    // Like real servers' errors, these repeat the request.
    if (behaviour === 'error') return void response.writeHead(500).end(JSON.stringify(body));
    if (behaviour === 'nonsense') return void response.end(`<p>${JSON.stringify(body)}`);

    const replyTo = behaviour === 'answer' ? repeatFirstClause : behaviour;
    const reply = replyTo(JSON.parse(body.messages.at(-1)!.content));
    const content = typeof reply === 'string' ? reply : JSON.stringify(reply);
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    behave(next: Behaviour) {
      behaviour = next;
    },
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
