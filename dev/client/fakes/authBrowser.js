const CLOSE_POLL_INTERVAL_MS = 300;

/** The system browser as a popup, whose last page posts its URL to the opener. Jest tests replace `openSession`. */
export const createFakeAuthBrowser = () => ({
  openSession: (url) =>
    new Promise((resolve) => {
      const popup = window.open(url, "_blank", "width=420,height=640");
      const timer = setInterval(() => popup.closed && finishSession(null), CLOSE_POLL_INTERVAL_MS);
      window.addEventListener("message", handleMessage);

      function handleMessage({ source, data }) {
        if (source === popup) finishSession(data.authSessionUrl);
      }

      function finishSession(resultUrl) {
        clearInterval(timer);
        window.removeEventListener("message", handleMessage);
        popup.close();
        resolve(resultUrl);
      }
    }),
});
