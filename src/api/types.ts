import type { components, paths } from './schema';

export type Schemas = components['schemas'];
export type Me = Schemas['Me'];
export type Role = Schemas['Role'];
export type Tenant = Schemas['Tenant'];
export type Entity = Schemas['Entity'];
export type LiveEvent = Schemas['LiveEvent'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;
type JsonContent<T> = T extends { content: { 'application/json': infer Body } } ? Body : void;
type SuccessBody<Responses> = JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>;

export type ResponseBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: infer Responses } ? SuccessBody<Responses> : never;

type RequestBody<Op> = Op extends { requestBody?: infer Body }
  ? NonNullable<Body> extends { content: infer Content }
    ? Content extends { 'application/json': infer Json }
      ? Json
      : FormData
    : never
  : never;

export type QueryParams<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { parameters: { query?: infer Query } } ? Query : never;

/** `id` fills the path's `{id}`. */
export type RequestOptions<M extends Method, P extends keyof paths> = {
  id?: P extends `${string}{id}${string}` ? string : never;
  query?: QueryParams<M, P>;
  body?: RequestBody<Operation<M, P>>;
};

export type Page<Item> = { results: Item[]; next_cursor: string | null };

export type ListPath = {
  [P in PathFor<'get'>]: ResponseBody<'get', P> extends Page<unknown> ? P : never;
}[PathFor<'get'>];

export type ListItem<P extends ListPath> =
  ResponseBody<'get', P> extends Page<infer Item> ? Item : never;
