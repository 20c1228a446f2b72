import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { ThemeProvider } from "styled-components/native";
import { lightTheme } from "../../constants/theme";
import { ServicesContext } from "../../contexts/ServicesContext";

export function createTestQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity }
    }
  });
}

/** Returns the `wrapper` option of Testing Library's `render` and `renderHook`. */
export function createWrapper({ services = {}, queryClient = createTestQueryClient() } = {}) {
  return function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider theme={lightTheme}>{children}</ThemeProvider>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
