from purlbook.models import Project
from purlbook.search_text import split_words


def update_search_columns(project: Project) -> None:
    """Rewrite the columns that the feed search and Explore read, from `project` and its yarns."""
    texts = [project.title, project.pattern_name, project.pattern_designer]
    for yarn in project.yarns:
        texts += [yarn.brand, yarn.line, yarn.color_name]

    project.search_text = " ".join(split_words(" ".join(filter(None, texts))))
    project.brand_keys = sorted({yarn.brand_key for yarn in project.yarns})
    project.color_families = sorted({yarn.color_family.value for yarn in project.yarns})
    project.yarn_weights = sorted({yarn.weight.value for yarn in project.yarns})
