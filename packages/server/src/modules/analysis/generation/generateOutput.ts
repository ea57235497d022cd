import type { Figure } from '@phin/core';

import type { ChatModel } from '../../../adapters/model/chatModel';
import { selectFigures } from '../snapshot/snapshot';
import { validateProse } from '../validation/validateProse';
import { buildPrompts, type ModelTask, type RunInput } from './buildPrompts';

export interface GenerationContext extends RunInput {
  /** Reaches the model only through `generateAnswer`. */
  question: string | null;
  chatModel: ChatModel;
  priority: number;
  signal: AbortSignal;
}

export interface ValidOutput<Output> {
  output: Output;
  /** The figures whose values the output states. */
  citedFigures: Figure[];
}

/** The model's output was invalid on every attempt. */
export class InvalidOutputError extends Error {
  override readonly name = 'InvalidOutputError';
}

const MAX_ATTEMPT_COUNT = 2;
/** Bounds the size of a retry's prompt. */
const MAX_REPORTED_PROBLEM_COUNT = 4;

/** Reads the outermost braces, because a server that ignores `response_format` often adds a code fence. */
function parseJsonObject(content: string): unknown {
  try {
    return JSON.parse(content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1));
  } catch {
    return content;
  }
}

function validateContent<Output>(
  content: string,
  { snapshot }: RunInput,
  { figureIds, headlines = [], earlierCards = [], question = '', outputSchema, getProse }: ModelTask<Output>,
): ValidOutput<Output> | { problems: string[] } {
  const result = outputSchema.safeParse(parseJsonObject(content));
  if (!result.success) {
    return { problems: result.error.issues.map(({ path, message }) => `${['reply', ...path].join('.')}: ${message}`) };
  }

  const earlierFigureIds = earlierCards.flatMap((card) => card.figures.map(({ id }) => id));
  const knownHeadlines = [...headlines, ...earlierCards.flatMap((card) => card.headlines)];
  const evidence = {
    ...snapshot,
    figures: selectFigures(snapshot, [...figureIds, ...earlierFigureIds]),
    quotableTexts: [...knownHeadlines.map(({ headline }) => headline), question],
  };
  const validations = getProse(result.data).map((text) => validateProse(text, evidence));
  const problems = validations.flatMap((validation) => validation.problems);
  if (problems.length > 0) return { problems };

  const citedFigureIds = validations.flatMap((validation) => validation.citedFigureIds);
  return { output: result.data, citedFigures: selectFigures(snapshot, citedFigureIds) };
}

/** Calls the model for `task`. An invalid output gets one retry, whose prompt names the problems. */
export async function generateOutput<Output>(
  context: GenerationContext,
  task: ModelTask<Output>,
): Promise<ValidOutput<Output>> {
  const { chatModel, priority, signal } = context;
  let problems: string[] = [];
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    const content = await chatModel.completeChat({ ...buildPrompts(context, task, problems), priority, signal });
    const validation = validateContent(content, context, task);
    if ('output' in validation) return validation;
    problems = validation.problems.slice(0, MAX_REPORTED_PROBLEM_COUNT);
  }
  throw new InvalidOutputError(`The output for ${task.name} is invalid: ${problems.join(' ')}`);
}
