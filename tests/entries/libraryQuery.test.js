import { renderHook, waitFor } from "@testing-library/react-native";
import { useLibraryQuery } from "../../api/photos";
import { createWrapper } from "../support/providers";

test.each([
  ["full", 1],
  ["limited", 1],
  ["denied", 0]
])("with %s access, the library has %i change listeners", async (access, expectedCount) => {
  const photoLibrary = {
    getPermission: async () => access,
    listPhotos: async () => [],
    subscribe: jest.fn(() => () => {})
  };

  const { result } = renderHook(() => useLibraryQuery("2027-01-11"), {
    wrapper: createWrapper({ services: { photoLibrary } })
  });

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(photoLibrary.subscribe).toHaveBeenCalledTimes(expectedCount);
});
