import { AgentScreen } from "../../screens/owner/agent/AgentScreen";

export const agentRoutes = {
  owner: [{ name: "Agent", component: AgentScreen, path: "agent" }],
};
