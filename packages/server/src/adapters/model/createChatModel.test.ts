import type { FastifyReply, FastifyRequest, RouteHandlerMethod } from 'fastify';
import { describe, expect, it, vi } from 'vitest';

import { startTestChatServer } from '../../testing/chatServer';
import { ChatModelError, type ChatRequest } from './chatModel';
import { createChatModel } from './createChatModel';

function createCompletion(message: object, finishReason = 'stop') {
  return { choices: [{ finish_reason: finishReason, message }] };
}

const COMPLETION = createCompletion({ content: '{}' });

function createRequest(overrides: Partial<ChatRequest> = {}): ChatRequest {
  return {
    systemPrompt: 'Rules',
    userPrompt: 'Data',
    outputSchema: { name: 'bull', schema: { type: 'object' } },
    priority: 0,
    signal: new AbortController().signal,
    ...overrides,
  };
}

async function connectModel(handler: RouteHandlerMethod, maxConcurrency = 16) {
  return createChatModel({ baseUrl: await startTestChatServer(handler), model: 'qwen', apiKey: 'key', maxConcurrency });
}

describe('createChatModel', () => {
  it('sends the key, the model, both prompts, max_tokens and the JSON schema', async () => {
    const handler = vi.fn((_request: FastifyRequest) => COMPLETION);
    const model = await connectModel(handler);

    await model.completeChat(createRequest());

    const { headers, body } = handler.mock.calls[0]![0];
    expect(headers.authorization).toBe('Bearer key');
    expect(body).toEqual({
      model: 'qwen',
      messages: [
        { role: 'system', content: 'Rules' },
        { role: 'user', content: 'Data' },
      ],
      max_tokens: 2_000,
      response_format: { type: 'json_schema', json_schema: { name: 'bull', strict: true, schema: { type: 'object' } } },
    });
  });

  it.each(['{"a":1}', '<think>\nMaybe {21300}?\n</think>\n{"a":1}', 'Reasoning.</think>{"a":1}'])(
    'returns the content of %j without its reasoning',
    async (content) => {
      const model = await connectModel(() => createCompletion({ content }));

      expect(await model.completeChat(createRequest())).toBe('{"a":1}');
    },
  );

  it.each([
    ['a truncated completion', createCompletion({ content: '{"a":' }, 'length'), 'truncated'],
    ['a refusal', createCompletion({ content: null, refusal: 'No.' }), 'refused'],
    ['empty content', createCompletion({ content: ' ' }), 'no content'],
    ['reasoning without content', createCompletion({ content: '<think>Hm.</think>' }), 'no content'],
    ['no choices', { choices: [] }, 'not a chat completion'],
    ['a web page', '<html></html>', 'request failed'],
  ])('rejects %s', async (_description, body, expectedMessage) => {
    const model = await connectModel(() => body);

    await expect(model.completeChat(createRequest())).rejects.toThrow(expectedMessage);
  });

  it('reads a completion that is sent as plain text', async () => {
    const model = await connectModel(() => JSON.stringify(COMPLETION));

    expect(await model.completeChat(createRequest())).toBe('{}');
  });

  it.each([429, 503])('retries after status %i', async (statusCode) => {
    const statusCodes = [statusCode, 200];
    const model = await connectModel((_request, reply) => reply.code(statusCodes.shift()!).send(COMPLETION));

    expect(await model.completeChat(createRequest())).toBe('{}');
  });

  it.each([400, 401, 500])('does not retry after status %i', async (statusCode) => {
    const handler = vi.fn((_request, reply: FastifyReply) => reply.code(statusCode).send({}));
    const model = await connectModel(handler);

    await expect(model.completeChat(createRequest())).rejects.toThrow(ChatModelError);
    expect(handler).toHaveBeenCalledTimes(1);
  });

  it.each<[string, RouteHandlerMethod]>([
    ['stays overloaded', (_request, reply) => reply.code(503).send({})],
    ['never responds', (_request, reply) => void reply.hijack()],
    [
      'stalls in the body',
      (_request, reply) => void reply.hijack().raw.writeHead(200, { 'content-type': 'application/json' }).write('{'),
    ],
  ])('rejects at the deadline when the server %s', async (_description, handler) => {
    const model = await connectModel(handler);

    const completion = model.completeChat(createRequest({ signal: AbortSignal.timeout(100) }));

    await expect(completion).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('queues requests above maxConcurrency and sends them by priority', async () => {
    const model = await connectModel(() => COMPLETION, 1);
    const finishedPriorities: number[] = [];

    await Promise.all(
      [0, 1, 3, 2].map(async (priority) => {
        await model.completeChat(createRequest({ priority }));
        finishedPriorities.push(priority);
      }),
    );

    expect(finishedPriorities).toEqual([0, 3, 2, 1]);
  });
});
