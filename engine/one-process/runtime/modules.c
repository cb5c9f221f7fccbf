/* Extensions are linked in, so loading one is a look-up by its file's name. */
#include "internal.h"

void *op_dlopen(const char *path, int mode) {
  const char *slash = strrchr(path, '/'), *name = slash ? slash + 1 : path;
  size_t length = strcspn(name, ".");
  for (const Module *module = rt_modules; module->name; module++)
    if (strlen(module->name) == length && !strncmp(module->name, name, length)) return (void *)module->symbols;
  return NULL;
}

void *op_dlsym(void *handle, const char *name) {
  for (const ModuleSymbol *symbol = handle; symbol->name; symbol++)
    if (!strcmp(symbol->name, name)) return symbol->address;
  return NULL;
}

int op_dlclose(void *handle) { return 0; }
char *op_dlerror(void) { return "this module is not built into the app"; }
