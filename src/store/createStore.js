import { combineReducers, configureStore } from "@reduxjs/toolkit";
import { createSagaMiddleware } from "redux-saga";

import { createApi } from "../services/api/createApi";
import { createDocumentStorage } from "../services/storage/documentStorage";
import { baseApi } from "./baseApi";
import { reducers } from "./reducers";
import { sagas } from "./sagas";
import { renewSession } from "./session/renewSession";
import { selectToken } from "./session/sessionSlice";

/**
 * Builds the store and starts its sagas. Thunks receive `{api, documents, services}` as their
 * third argument, and sagas read the same names from their context.
 * @param {object} services The device services that the entry point passes in.
 */
export function createStore(services) {
  const api = createApi({
    baseUrl: services.apiUrl,
    adapter: services.httpAdapter,
    getToken: () => selectToken(store.getState()),
    renewSession: () => renewSession(store),
  });
  const context = { api, documents: createDocumentStorage(services.storage), services };
  const sagaMiddleware = createSagaMiddleware({ context });

  const store = configureStore({
    reducer: combineReducers({ ...reducers, [baseApi.reducerPath]: baseApi.reducer }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole state on each action, which is too slow for 10,000 entries.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, sagaMiddleware),
  });
  const tasks = sagas.map((saga) => sagaMiddleware.run(saga));

  /** Stops the sagas with their timers and subscriptions. */
  function close() {
    tasks.forEach((task) => task.cancel());
    store.dispatch(baseApi.util.resetApiState());
  }

  return { ...store, close };
}
