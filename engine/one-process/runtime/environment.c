/* Each process's variables, standard streams and locale, none of which is ever the app's. */
#include "internal.h"
#include <locale.h>
#include <sys/resource.h>
#ifdef __APPLE__
#include <xlocale.h>
#endif

PER_PROCESS FILE *op_stdin, *op_stdout, *op_stderr;
PER_PROCESS char **op_environ;
PER_PROCESS char *op_optarg;
PER_PROCESS int op_optind = 1, op_opterr = 1, op_optopt;

bool rt_inherit_environment(Process *child, Process *parent) {
  strcpy(child->directory, parent ? parent->directory : "/");
  for (int i = 0; parent && i < MAX_VARIABLES; i++) {
    if (!parent->variables[i]) continue;
    if (!(child->variables[i] = rt_allocate(child, strlen(parent->variables[i]) + 1))) return false;
    strcpy(child->variables[i], parent->variables[i]);
  }
  return true;
}

/* First thing on a new thread, once its globals are in place. */
void rt_enter_environment(Process *process) {
  /* Or strtod would follow the app's locale, and read 1.5 as 1. */
  static locale_t plain;
  if (!plain) plain = newlocale(LC_ALL_MASK, "C", (locale_t)0);
  uselocale(plain);
  op_environ = process->variables;
  op_stderr = rt_log;
  op_stdin = process->input;
  op_stdout = process->input && process->parent ? op_fopen("/dev/null", "w") : rt_log;
}

static char **find_variable(const char *name) {
  size_t length = strlen(name);
  for (char **slot = rt_current->variables; slot < rt_current->variables + MAX_VARIABLES; slot++)
    if (*slot && !strncmp(*slot, name, length) && (*slot)[length] == '=') return slot;
  return NULL;
}

char *op_getenv(const char *name) {
  char **slot = find_variable(name);
  return slot ? strchr(*slot, '=') + 1 : NULL;
}

char *op_secure_getenv(const char *name) { return op_getenv(name); }

/* An old value stays valid until the process ends, as callers of getenv expect. */
int op_unsetenv(const char *name) {
  char **slot = find_variable(name);
  if (slot) *slot = NULL;
  return 0;
}

int op_setenv(const char *name, const char *value, int overwrite) {
  char **slot = find_variable(name);
  if (slot && (!overwrite || !strcmp(op_getenv(name), value))) return 0;
  for (int i = 0; !slot && i < MAX_VARIABLES - 1; i++)
    if (!rt_current->variables[i]) slot = &rt_current->variables[i];
  size_t size = strlen(name) + strlen(value) + 2;
  char *entry = slot ? rt_allocate(rt_current, size) : NULL;
  if (!entry) return FAIL(ENOMEM);
  snprintf(entry, size, "%s=%s", name, value);
  *slot = entry;
  return 0;
}

char *op_setlocale(int category, const char *name) {
  return !name || !name[0] || !strcmp(name, "C") || !strcmp(name, "POSIX") ? "C" : NULL;
}

static void free_locale(void *locale) { freelocale(locale); }

locale_t op_newlocale(int categories, const char *name, locale_t base) {
  locale_t locale = newlocale(categories, name, base);
  if (locale && base) rt_let_go(base);
  return rt_hold(locale, free_locale);
}

void op_freelocale(locale_t locale) {
  if (rt_let_go(locale)) freelocale(locale);
}

int op_getrlimit(int resource, struct rlimit *limit) {
  if (resource != RLIMIT_STACK) return getrlimit(resource, limit);
  limit->rlim_cur = limit->rlim_max = STACK_BYTES;
  return 0;
}

int op_fflush(FILE *stream) { return fflush(stream ? stream : rt_log); }
int op_puts(const char *line) { return fprintf(op_stdout, "%s\n", line); }

/* These would change the app's own state. */
int op_setvbuf(FILE *stream, char *buffer, int mode, size_t size) { return 0; }
int op_setrlimit(int resource, const struct rlimit *limit) { return FAIL(EPERM); }
void op_setproctitle(const char *format, ...) {}
void op_srandom(unsigned seed) {}
