import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import fastify from 'fastify';
import { z } from 'zod';

import { RISK_LEVELS, STANCES } from '@phin/core';
import { TASK_NAMES, type PromptData } from '@phin/server/modules/analysis/generation/buildPrompts';

import type { ModelBehavior } from '../control/controlRoutes';
import { writeOutput } from './writeOutput';

export interface ModelServer {
  baseUrl: string;
  /** `fail` returns 500, `hang` never responds, and `invalid` returns an invented price and an order to buy. */
  setBehavior(behavior: ModelBehavior): void;
  /** Sets the time that each call takes. */
  setDelay(delayMs: number): void;
  /** Holds every response until the returned function is called. */
  pauseResponses(): () => void;
  close(): Promise<void>;
}

const INVALID_SENTENCE = 'Nên mua ngay, giá mục tiêu là 987.654.321.';
const INVALID_FIELDS = { argument: INVALID_SENTENCE, levels: INVALID_SENTENCE };

const messageSchema = z.object({ content: z.string() });
const allowedValuesSchema = z.object({
  stance: z.object({ enum: z.array(z.enum(STANCES)) }).default({ enum: [] }),
  riskLevel: z.object({ enum: z.array(z.enum(RISK_LEVELS)) }).default({ enum: [] }),
});
const requestSchema = z.object({
  messages: z.tuple([messageSchema, messageSchema]),
  response_format: z.object({
    json_schema: z.object({
      name: z.enum(TASK_NAMES),
      schema: z.object({ properties: allowedValuesSchema }),
    }),
  }),
});

function writeContent(requestBody: unknown, behavior: ModelBehavior): string {
  const { messages, response_format } = requestSchema.parse(requestBody);
  const { name, schema } = response_format.json_schema;
  const allowedValues = { stances: schema.properties.stance.enum, riskLevels: schema.properties.riskLevel.enum };
  const output = writeOutput(name, JSON.parse(messages[1].content) as PromptData, allowedValues);
  return JSON.stringify(behavior === 'invalid' ? { ...output, ...INVALID_FIELDS } : output);
}

/** Starts a chat-completion server on loopback that writes from templates instead of running a model. */
export async function startModelServer({ delayMs = 0 }: { delayMs?: number } = {}): Promise<ModelServer> {
  let behavior: ModelBehavior = 'normal';
  let pendingResume: Promise<unknown> = Promise.resolve();
  const app = fastify({ forceCloseConnections: true });
  app.post('/v1/chat/completions', async (request, reply) => {
    await pendingResume;
    await setTimeout(delayMs, undefined, { ref: false });
    if (behavior === 'hang') return reply.hijack();
    if (behavior === 'fail') return reply.code(500).send({ error: { message: 'The behavior is set to "fail"' } });

    const message = { role: 'assistant', content: writeContent(request.body, behavior) };
    return { object: 'chat.completion', choices: [{ index: 0, finish_reason: 'stop', message }] };
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    baseUrl: `${url}/v1`,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    pauseResponses() {
      const emitter = new EventEmitter();
      pendingResume = once(emitter, 'resume');
      return () => emitter.emit('resume');
    },
    close: () => app.close(),
  };
}
