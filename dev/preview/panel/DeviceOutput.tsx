import type { PreviewControls } from '../PreviewControls';

export function DeviceOutput({ controls: { output, notifier } }: { controls: PreviewControls }) {
  return (
    <>
      <section>
        <h2>Notifications</h2>
        <p>{notifier.listScheduled().length} scheduled</p>
        {notifier.listDelivered().map(({ title, body, target }, index) => (
          <button key={index} onClick={() => notifier.press(target)}>
            {title}: {body}
          </button>
        ))}
      </section>
      <section>
        <h2>Composed texts</h2>
        {output.composedTexts.map(({ phone, body }, index) => (
          <p key={index}>
            {phone}: {body}
          </p>
        ))}
      </section>
      <section>
        <h2>Shared, copied and opened</h2>
        {output.sharedFiles.map(({ uri, fileName }, index) => (
          <p key={index}>
            <a href={uri} download={fileName}>
              {fileName}
            </a>
          </p>
        ))}
        {[...output.sharedTexts, ...output.copiedTexts, ...output.openedUrls].map((text, index) => (
          <p key={index}>{text}</p>
        ))}
      </section>
    </>
  );
}
