import { MODULE_CATALOG } from '@/catalog';
import { Screen } from '@/Components/Controls/Screen';
import { ScreenHeader } from '@/Components/Controls/ScreenHeader';
import { ScreenScrollView } from '@/Components/Controls/ScreenScrollView';
import { ThemeProvider } from '@/Components/Controls/ThemeProvider';
import { ModuleBanner } from '@/Components/Home/ModuleBanner';
import { ToolCard } from '@/Components/Home/ToolCard';

export function ModuleScreen({ navigation, route }) {
  const module = MODULE_CATALOG.find(({ id }) => id === route.params.moduleId);
  return (
    <ThemeProvider moduleId={module.id}>
      <Screen>
        <ScreenHeader />
        <ScreenScrollView>
          <ModuleBanner module={module} />
          {module.tools.map((tool) => (
            <ToolCard
              key={tool.id}
              tool={tool}
              onOpen={() => navigation.navigate('Tool', { toolId: tool.id })}
            />
          ))}
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}
