// Expo's dev server and Metro call Promise.withResolvers, which Node has only from version 22.
Promise.withResolvers ??= () => {
  let resolve, reject;
  const promise = new Promise((resolvePromise, rejectPromise) => {
    resolve = resolvePromise;
    reject = rejectPromise;
  });
  return { promise, resolve, reject };
};
