/** The install that a request's bearer token identifies. Its user can change, so each query looks that up. */
export interface Caller {
  installId: string;
}

declare module 'fastify' {
  interface FastifyInstance {
    findCaller(token: string): Promise<Caller | undefined>;
  }
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}
