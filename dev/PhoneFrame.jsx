import { lightTheme } from "../constants/theme";

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WIDTH = 520;

export function needsPhoneFrame() {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Shows the preview at phone size. In a frame, the app's own window has that size, modals too. */
export default function PhoneFrame() {
  return (
    <div style={{ display: "flex", flex: 1, background: lightTheme.colors.border }}>
      <iframe
        title="Crayday"
        src={window.location.href}
        allow="clipboard-write"
        style={{ ...PHONE_SIZE, maxHeight: "96vh", margin: "auto", border: 0, borderRadius: 32 }}
      />
    </div>
  );
}
