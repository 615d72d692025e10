import { listen } from "@dev/stack/listen";
import { MODEL_PROVIDERS } from "@functions/model/providers";
import express, { json } from "express";

export const PROVIDER_NAMES = Object.keys(MODEL_PROVIDERS);

const CHARACTERS_PER_TOKEN = 4;

const refusal = (status, type) => (response) =>
  response
    .status(status)
    .set("retry-after-ms", "1")
    .json({ type: "error", error: { type, message: type } });

const FAULTS = {
  stall: () => {},
  "429": refusal(429, "rate_limit_error"),
  "401": refusal(401, "authentication_error"),
  "500": refusal(500, "api_error"),
  "broken body": (response) => response.type("json").send('{"id": "cut sho'),
};

const PROTOCOLS = {
  "/v1/messages": {
    read: ({ body, headers }) => ({
      key: headers["x-api-key"],
      instructions: body.system[0].text,
      input: JSON.parse(body.messages[0].content[0].text),
      tokenLimit: body.max_tokens,
    }),
    write: (text, isCut) => ({
      id: "msg_1",
      type: "message",
      role: "assistant",
      content: [
        { type: "thinking", thinking: "", signature: "signed" },
        ...(text ? [{ type: "text", text }] : []),
      ],
      stop_reason: isCut ? "max_tokens" : "end_turn",
      usage: { input_tokens: 1, output_tokens: 1 },
    }),
  },
  "/v1/chat/completions": {
    read: ({ body, headers }) => ({
      key: headers.authorization.replace("Bearer ", ""),
      instructions: body.messages[0].content,
      input: JSON.parse(body.messages[1].content),
      tokenLimit: body.max_completion_tokens,
      // As OpenAI's reasoning models do.
      isRefused: "max_tokens" in body,
    }),
    write: (content, isCut) => ({
      id: "chatcmpl-1",
      choices: [
        {
          index: 0,
          message: { role: "assistant", content },
          finish_reason: isCut ? "length" : "stop",
        },
      ],
      usage: { prompt_tokens: 1, completion_tokens: 1 },
    }),
  },
};

/**
 * A model provider on loopback that speaks both protocols. `play(...turns)` sets its next answers,
 * the last of which repeats. A turn is an object (sent as the model's JSON), a function from the
 * input to one, the name of a fault above, or any other string (sent as the model's raw text).
 */
export async function startModelProvider() {
  let turns = [];
  let thinkingTokens = 0;
  const requests = [];
  const app = express().use(json({ limit: "1mb" }));
  for (const [path, { read, write }] of Object.entries(PROTOCOLS)) {
    app.post(path, (request, response) => {
      const received: any = { ...read(request), body: request.body };
      requests.push(received);
      if (received.isRefused) return refusal(400, "unsupported_parameter")(response);
      const turn = turns.length > 1 ? turns.shift() : turns[0];
      const answer = typeof turn === "function" ? turn(received.input) : turn;
      const text = typeof answer === "string" ? answer : JSON.stringify(answer);
      if (text in FAULTS) return FAULTS[text](response);
      const room = Math.max(0, received.tokenLimit - thinkingTokens) * CHARACTERS_PER_TOKEN;
      response.json(write(text.slice(0, room), text.length > room));
    });
  }
  const { url, close } = await listen(app);
  // Anthropic's adapter chooses how to ask for JSON by the model's name.
  const connection = { baseURL: `${url}/v1`, apiKey: "test-key", modelName: "claude-sonnet-4-5" };

  return {
    connection,
    requests,
    close,
    /** The real adapter for one of `PROVIDER_NAMES`, pointed here. */
    model: (provider) => () => MODEL_PROVIDERS[provider](connection),
    play(...next) {
      turns = next;
      thinkingTokens = 0;
      requests.length = 0;
    },
    /** Until the next `play`, each answer first uses up so many of the request's tokens. */
    think(tokens) {
      thinkingTokens = tokens;
    },
  };
}
