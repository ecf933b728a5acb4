import { baseApi, CURSOR_PAGINATION } from "../baseApi";

const MESSAGES_URL = "/agent/messages";
// The server gives a model 25 s.
const ANSWER_TIMEOUT_MS = 30_000;

export const agentApi = baseApi.enhanceEndpoints({ addTagTypes: ["AgentChat"] }).injectEndpoints({
  endpoints: (build) => ({
    listAgentMessages: build.infiniteQuery({
      query: ({ queryArg: homeId, pageParam: cursor }) => ({
        url: MESSAGES_URL,
        params: { homeId, cursor },
      }),
      infiniteQueryOptions: CURSOR_PAGINATION,
      providesTags: ["AgentChat"],
    }),
    createAgentMessage: build.mutation({
      query: (data) => ({ url: MESSAGES_URL, method: "post", data, timeout: ANSWER_TIMEOUT_MS }),
      invalidatesTags: (reply) => (reply ? ["AgentChat"] : []),
    }),
    clearAgentChat: build.mutation({
      query: (homeId) => ({ url: MESSAGES_URL, method: "delete", params: { homeId } }),
      invalidatesTags: ["AgentChat"],
    }),
  }),
});

export const { useListAgentMessagesInfiniteQuery, useClearAgentChatMutation } = agentApi;
