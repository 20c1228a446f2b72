import { getTodayIsoDate } from "../utils/dates";

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createPhotoButton(photo, onclick) {
  const image = createElement("img", {
    src: photo.uri,
    alt: "",
    style: "display: block; width: 100%; aspect-ratio: 1; object-fit: cover"
  });
  const label = photo.date === getTodayIsoDate() ? "Today" : "Yesterday";
  return createElement("button", { onclick, style: "padding: 0" }, image, label);
}

/**
 * Stands in for the system's photo picker.
 *
 * @param {(file: File) => object} addFile Turns a developer's own file into a photo.
 * @returns {Promise<object | null>} The chosen photo, or null if cancelled.
 */
export function showPhotoPicker(photos, addFile) {
  return new Promise((resolve) => {
    const choosePhoto = (photo) => {
      dialog.remove();
      resolve(photo);
    };
    const fileInput = createElement("input", {
      type: "file",
      accept: "image/*",
      onchange: () => choosePhoto(addFile(fileInput.files[0]))
    });
    const dialog = createElement(
      "dialog",
      {
        ariaLabel: "System photo picker",
        oncancel: () => choosePhoto(null),
        style: "font-family: system-ui; border: 0; border-radius: 16px"
      },
      createElement(
        "div",
        { style: "display: grid; grid-template-columns: repeat(4, 1fr); gap: 4px" },
        ...photos.map((photo) => createPhotoButton(photo, () => choosePhoto(photo)))
      ),
      createElement("p", {}, createElement("label", {}, "Add your own photo ", fileInput)),
      createElement("button", { onclick: () => choosePhoto(null) }, "Cancel")
    );
    document.body.append(dialog);
    dialog.showModal();
  });
}
