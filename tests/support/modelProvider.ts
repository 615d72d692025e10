import { listen } from "@dev/stack/listen";
import { PROVIDERS } from "@functions/model/providers";
import express, { json } from "express";

export const PROVIDER_NAMES = Object.keys(PROVIDERS);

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
    }),
    write: (text) => ({
      id: "msg_1",
      type: "message",
      role: "assistant",
      content: [{ type: "text", text }],
      stop_reason: "end_turn",
      usage: { input_tokens: 1, output_tokens: 1 },
    }),
  },
  "/v1/chat/completions": {
    read: ({ body, headers }) => ({
      key: headers.authorization.replace("Bearer ", ""),
      instructions: body.messages[0].content,
      input: JSON.parse(body.messages[1].content),
    }),
    write: (content) => ({
      id: "chatcmpl-1",
      choices: [{ index: 0, message: { role: "assistant", content }, finish_reason: "stop" }],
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
  const requests = [];
  const app = express().use(json({ limit: "1mb" }));
  for (const [path, { read, write }] of Object.entries(PROTOCOLS)) {
    app.post(path, (request, response) => {
      const received = { ...read(request), body: request.body };
      requests.push(received);
      const turn = turns.length > 1 ? turns.shift() : turns[0];
      const answer = typeof turn === "function" ? turn(received.input) : turn;
      if (typeof answer !== "string") response.json(write(JSON.stringify(answer)));
      else if (answer in FAULTS) FAULTS[answer](response);
      else response.json(write(answer));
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
    model: (provider) => () => PROVIDERS[provider](connection),
    play(...next) {
      turns = next;
      requests.length = 0;
    },
  };
}
