import { setTimeout } from 'node:timers/promises';
import OpenAI, { APIError } from 'openai';
import PQueue from 'p-queue';
import { z } from 'zod';

import { ChatModelError, type ChatModel, type ChatRequest } from './chatModel';

export interface ChatModelSettings {
  /** The address that `/chat/completions` is appended to. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  maxConcurrency: number;
}

/** An output takes about 300 tokens. The rest is for reasoning, which counts toward the limit. */
const MAX_COMPLETION_TOKENS = 2_000;
const OVERLOAD_STATUSES = new Set<unknown>([429, 503]);
const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 8_000;
/** Some chat templates put the opening `<think>` in the prompt, so only the closing tag is required. */
const REASONING_PATTERN = /^.*?<\/think>/s;

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

function extractContent(completion: unknown): string {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (choice === undefined) throw new ChatModelError('The response is not a chat completion');
  if (choice.finish_reason === 'length') {
    throw new ChatModelError(`The completion was truncated (max_tokens is ${MAX_COMPLETION_TOKENS})`);
  }
  if (choice.message.refusal) throw new ChatModelError('The model refused the request');

  const content = choice.message.content?.replace(REASONING_PATTERN, '').trim();
  if (!content) throw new ChatModelError('The completion has no content');
  return content;
}

/** Creates a client for a server that implements the chat-completion protocol, such as llama.cpp, Ollama or vLLM. */
export function createChatModel({ baseUrl, model, apiKey, maxConcurrency }: ChatModelSettings): ChatModel {
  // The client requires a key. A server without authentication ignores it.
  const client = new OpenAI({ baseURL: baseUrl, apiKey: apiKey ?? 'none', maxRetries: 0 });
  const queue = new PQueue({ concurrency: maxConcurrency });

  async function sendRequest(request: ChatRequest, retryDelayMs = FIRST_RETRY_DELAY_MS): Promise<unknown> {
    const { systemPrompt, userPrompt, outputSchema, signal } = request;
    try {
      const completion = client.chat.completions.create(
        {
          model,
          messages: [
            { role: 'system', content: systemPrompt },
            { role: 'user', content: userPrompt },
          ],
          // eslint-disable-next-line @typescript-eslint/no-deprecated -- The name that self-hosted servers all accept.
          max_tokens: MAX_COMPLETION_TOKENS,
          response_format: { type: 'json_schema', json_schema: { ...outputSchema, strict: true } },
        },
        { signal },
      );
      // The client parses the body only when its Content-Type is JSON.
      const response = await completion.asResponse();
      return await response.json();
    } catch (error) {
      signal.throwIfAborted();
      const isOverloaded = error instanceof APIError && OVERLOAD_STATUSES.has(error.status);
      if (!isOverloaded) throw new ChatModelError('The chat-completion request failed', { cause: error });
    }
    await setTimeout(retryDelayMs, undefined, { signal });
    return sendRequest(request, Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS));
  }

  return {
    async completeChat(request) {
      // A Council's requests share one signal, and Node warns about more than ten listeners on it.
      const signal = AbortSignal.any([request.signal]);
      const { priority } = request;
      return extractContent(await queue.add(() => sendRequest({ ...request, signal }), { priority, signal }));
    },
  };
}
