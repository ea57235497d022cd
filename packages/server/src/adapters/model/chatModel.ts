export interface ChatRequest {
  systemPrompt: string;
  userPrompt: string;
  /** The JSON Schema that the server is asked to enforce. The caller must still validate the content. */
  outputSchema: { name: string; schema: Record<string, unknown> };
  /** When requests have to queue, a greater priority is sent first. */
  priority: number;
  /** The only time limit. It covers queueing, retries and the response body. */
  signal: AbortSignal;
}

export interface ChatModel {
  /** Returns the content of the completion. Rejects with `ChatModelError`, or with the reason of an aborted `signal`. */
  completeChat(request: ChatRequest): Promise<string>;
}

/** The model server failed, or returned no usable content. */
export class ChatModelError extends Error {
  override readonly name = 'ChatModelError';
}
