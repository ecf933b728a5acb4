// Sources of regular expressions for the words that start a question.

export const WH_WORD = "(?:how|what|when|who|which|where|why)(?:['’]?[sd])?";
export const AUXILIARY = "(?:is|are|was|were|did|do|does|has|have|can|could|should|will|am)";
export const REQUEST_VERB = "(?:show|list|tell|find|give|compare)";
