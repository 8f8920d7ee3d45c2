"""The scheduled job that reconciles the search vocabulary with the public projects."""

from collections import Counter

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from purlbook.database import db
from purlbook.models import Project, SearchTerm, Yarn
from purlbook.projects.search_terms import (
    TermId,
    build_term_row,
    extract_project_terms,
    extract_yarn_terms,
)
from purlbook.visibility import is_project_public

BATCH_SIZE = 1000


def count_terms(project_condition: ColumnElement[bool]) -> Counter[TermId]:
    """Count the uses of each term in the projects that match `project_condition`."""
    projects = select(Project).where(project_condition).execution_options(yield_per=BATCH_SIZE)
    project_columns = (Project.title, Project.pattern_name, Project.pattern_designer)
    yarn_columns = (Yarn.brand, Yarn.line, Yarn.color_name)

    use_counts: Counter[TermId] = Counter()
    for texts in db.session.execute(projects.with_only_columns(*project_columns)):
        use_counts.update(extract_project_terms(*texts))
    for texts in db.session.execute(projects.join(Yarn).with_only_columns(*yarn_columns)):
        use_counts.update(extract_yarn_terms(*texts))
    return use_counts


def recount_search_terms() -> None:
    """Update each `use_count`, and delete the terms that no public project holds."""
    stored_rows = db.session.execute(
        select(SearchTerm.kind, SearchTerm.label, SearchTerm.use_count)
    )
    stored_counts = {(kind, label): use_count for kind, label, use_count in stored_rows}
    use_counts = count_terms(is_project_public())
    changed_rows = [
        build_term_row(term_id, use_counts[term_id])
        for term_id in sorted(stored_counts.keys() | use_counts.keys())
        if stored_counts.get(term_id) != use_counts[term_id]
    ]

    upsert = insert(SearchTerm)
    upsert = upsert.on_conflict_do_update(
        index_elements=["kind", "label"], set_={"use_count": upsert.excluded.use_count}
    )
    # A commit per batch limits how long a project write waits for a locked term.
    for start_index in range(0, len(changed_rows), BATCH_SIZE):
        db.session.execute(upsert, changed_rows[start_index : start_index + BATCH_SIZE])
        db.session.commit()

    db.session.execute(delete(SearchTerm).where(SearchTerm.use_count == 0))
    db.session.commit()
