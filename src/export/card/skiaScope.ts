/** Registers a Skia object for release and returns it. */
export type Retain = <Resource extends { dispose?(): void }>(resource: Resource) => Resource;

/** Runs `work`, then releases the objects that it retained, also when it rejects. */
export async function withSkiaScope<Result>(
  work: (retain: Retain) => Promise<Result>,
): Promise<Result> {
  const resources: { dispose?(): void }[] = [];
  try {
    return await work(resource => {
      resources.push(resource);
      return resource;
    });
  } finally {
    // Despite its type, a ParagraphBuilder has no `dispose` on iOS and Android.
    resources.reverse().forEach(resource => resource.dispose?.());
  }
}
