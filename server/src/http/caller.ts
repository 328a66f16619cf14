/** The install that a request's bearer token identifies. */
export interface Caller {
  installId: string;
  userId: string;
}

declare module 'fastify' {
  interface FastifyInstance {
    findCaller(token: string): Promise<Caller | undefined>;
  }
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}
