/*
 * The postmaster hands each child its parameters in files. These are kept in memory, or a full
 * disk would refuse every connection, including the one that could free some of it.
 */
#include "internal.h"

typedef struct MemoryFile {
  struct MemoryFile *next;
  char *content;
  size_t bytes;
  char path[128];
} MemoryFile;

static MemoryFile *files;

bool rt_is_memory_file(const char *path) {
  return strstr(path, "pgsql_tmp.backend_var.") || !strncmp(path, "global/config_exec_params", 25);
}

static MemoryFile **find(const char *path) {
  MemoryFile **link = &files;
  while (*link && strcmp((*link)->path, path)) link = &(*link)->next;
  return link;
}

/* Reads a copy, since the original may be replaced while the reader waits for its turn. */
FILE *rt_stream_of(const char *content, size_t bytes) {
  FILE *stream = fmemopen(NULL, bytes + 1, "w+");
  if (!stream) return NULL;
  fwrite(content, 1, bytes, stream);
  rewind(stream);
  return stream;
}

int rt_remove_memory_file(const char *path) {
  MemoryFile **link = find(path), *file = *link;
  if (!file) return FAIL(ENOENT);
  *link = file->next;
  free(file->content);
  free(file);
  return 0;
}

FILE *rt_open_memory_file(const char *path, const char *mode) {
  MemoryFile *file = *find(path);
  if (mode[0] == 'r') {
    errno = ENOENT;
    return file ? rt_stream_of(file->content, file->bytes) : NULL;
  }
  rt_remove_memory_file(path);
  if (!(file = calloc(1, sizeof *file))) return NULL;
  snprintf(file->path, sizeof file->path, "%s", path);
  file->next = files;
  files = file;
  return open_memstream(&file->content, &file->bytes);
}

int rt_rename_memory_file(const char *from, const char *to) {
  MemoryFile *file = *find(from);
  if (!file) return FAIL(ENOENT);
  rt_remove_memory_file(to);
  snprintf(file->path, sizeof file->path, "%s", to);
  return 0;
}

void rt_clear_memory_files(void) {
  while (files) rt_remove_memory_file(files->path);
}
